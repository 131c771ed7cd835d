/** Trims, and turns pasted line breaks and other control characters into spaces. */
export const oneLine = (text: string): string =>
  text.replace(/[\p{Cc}\u2028\u2029]+/gu, " ").trim();

/** Counts code points, so that an emoji is one character and not two. */
export const lengthOf = (text: string): number => Array.from(text).length;
