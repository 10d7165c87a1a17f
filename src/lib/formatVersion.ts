/** The version of everything that the app stores on the phone. A change needs a tested migration. */
const FORMAT_VERSION = 1;

/** Returns the JSON of `value` with the format version, from which a migration will start. */
export function serializeWithVersion(value: object): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, ...value });
}
