import { isUtf8 } from 'node:buffer';

import { PosError } from '../posError';

const MAX_BODY_BYTES = 5_000_000;

/** A valid decimal that can have more than the 15 digits that a double preserves. */
const LONG_NUMBER_PATTERN = /(?<=[:\s])-?\d{10,13}\.\d{3,6}(?![\deE])/;
const STRING_PATTERN = /"[^"\\]*(?:\\.[^"\\]*)*"/;
const TOKEN_PATTERN = new RegExp(`${STRING_PATTERN.source}|(${LONG_NUMBER_PATTERN.source})`, 'g');

/** Parses a request body as JSON, whatever its content type, or throws a PosError. */
export function parseJsonBody(bytes: Uint8Array = new Uint8Array()): unknown {
  if (bytes.length > MAX_BODY_BYTES) {
    const message = `The body has ${bytes.length} bytes; the limit is 5 MB (${MAX_BODY_BYTES})`;
    throw new PosError('limit-exceeded', message);
  }
  if (!isUtf8(bytes)) throw new PosError('invalid-request', 'The body is not valid UTF-8');
  // TextDecoder also removes a byte order mark.
  const json = new TextDecoder().decode(bytes);
  const body = parseJson(json);
  return LONG_NUMBER_PATTERN.test(json) ? parseJson(quoteLongNumbers(json)) : body;
}

function parseJson(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch (error) {
    throw new PosError('invalid-request', `The body is not valid JSON. ${String(error)}`);
  }
}

/** Turns the long numbers of valid `json` into strings, because `JSON.parse` would round them. */
function quoteLongNumbers(json: string): string {
  return json.replace(TOKEN_PATTERN, (token, number?: string) => (number ? `"${number}"` : token));
}
