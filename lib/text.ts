export const LINE_BREAK = /[\p{Cc}\u2028\u2029]/u;
const LINE_BREAKS = new RegExp(`${LINE_BREAK.source}+`, "gu");

/** Trims, and turns pasted line breaks and other control characters into spaces. */
export const oneLine = (text: string): string => text.replace(LINE_BREAKS, " ").trim();

/** Counts code points, so that an emoji is one character and not two. */
export const lengthOf = (text: string): number => Array.from(text).length;

/** Letters that are written from right to left, and the controls that change the direction. */
const REORDERING =
  /[\u0590-\u08ff\u200f\u202a-\u202e\u2066-\u2069\ufb1d-\ufdff\ufe70-\ufefc\u{10800}-\u{10fff}\u{1e800}-\u{1efff}]/u;

/**
 * Fences in users' text, if it could reorder the app's words around it. The left-to-right mark is
 * for browsers, which take a line's direction from its first letter, even one inside the fence.
 */
export const isolate = (text: string): string =>
  REORDERING.test(text) ? `\u200e\u2068${text.replace(/[\u2066-\u2069]/g, "")}\u2069` : text;

/** What a reader would take the text for: no invisible characters, one case, single spaces. */
export const visibleText = (text: string): string =>
  text
    .replace(/[\p{Default_Ignorable_Code_Point}\u2800]/gu, "")
    .normalize("NFKC")
    .replace(/\s+/g, " ")
    .trim()
    .toLowerCase();
