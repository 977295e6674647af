/** Soft hyphens, zero-width spaces, joiners and direction marks, which pasted text can contain. */
export const ZERO_WIDTH_PATTERN = /[\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;
