/** Code points of a program's name. */
export const MAX_NAME_LENGTH = 60;

/** Soft hyphens, zero-width spaces and direction marks. Joiners are part of emoji and of words. */
const INVISIBLE_PATTERN = /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;

/** Reduces typed or pasted `text` to one trimmed line. */
export function normalizeName(text: string): string {
  return text.normalize('NFC').replace(INVISIBLE_PATTERN, '').replace(/\s+/g, ' ').trim();
}

/** Removes differences of case, accents, white space and smart punctuation. */
export function foldForSearch(text: string): string {
  return normalizeName(text)
    .normalize('NFKD')
    .toUpperCase()
    .replace(/[\u0300-\u036F]/g, '')
    .replace(/[‘’]/g, "'")
    .replace(/[“”„]/g, '"');
}
