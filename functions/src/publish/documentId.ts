/**
 * Firestore forbids "/" in a document id, and the ids ".", ".." and "__*__". Non-ASCII characters
 * stay as they are, because 128 percent-encoded ones can exceed its limit of 1,500 bytes.
 */
const RESERVED_CHARACTER_PATTERN = /^[._]|[^\w.\-\u0080-\uffff]/g;

/** Maps each record id to a distinct, valid document id. */
export function encodeDocumentId(id: string): string {
  return id.replace(
    RESERVED_CHARACTER_PATTERN,
    (character) => `%${character.charCodeAt(0).toString(16).toUpperCase().padStart(2, '0')}`,
  );
}
