// Zero-width space, word joiner, soft hyphen and direction marks, which pasted text often carries.
// The zero-width joiner and non-joiner stay: emoji and several scripts depend on them.
const INVISIBLE_CHARACTERS = /[\u00AD\u200B\u200E\u200F\u2060]/g;
const WHITESPACE_OR_CONTROL_RUN = /[\s\u0000-\u001F\u007F-\u009F]+/g;

/** Returns `name` as it is stored: NFC, on one line, trimmed, with single spaces. */
export function normalizeName(name) {
  return name
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(WHITESPACE_OR_CONTROL_RUN, ' ')
    .trim()
    .normalize('NFC');
}

/** Returns a key that is equal for names that differ only in case or Unicode form. */
export function getNameKey(name) {
  // Both conversions are needed: "ẞ" lowers to "ß", which uppers to "SS".
  return normalizeName(name).normalize('NFKC').toLowerCase().toUpperCase().normalize('NFKC');
}

/** Returns `note` as it is stored: trimmed, or null when it is blank. */
export function normalizeNote(note) {
  return note?.trim() || null;
}
