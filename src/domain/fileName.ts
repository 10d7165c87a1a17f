/** At four bytes for each character, this stays within the 255-byte limit of a file name. */
const MAX_TITLE_LENGTH = 60;

/** Builds a file name that every platform accepts from `title`, which can hold any user's text. */
export function buildFileName(title: string, extension: string): string {
  const safeTitle = title.replace(
    /[\s\u0000-\u001f\u202a-\u202e\u2066-\u2069/\\:*?"<>|%#[\]^.–-]+/g,
    '-',
  );
  const shortTitle = [...safeTitle].slice(0, MAX_TITLE_LENGTH).join('');
  return `${shortTitle.replace(/^-|-$/g, '')}.${extension}`;
}
