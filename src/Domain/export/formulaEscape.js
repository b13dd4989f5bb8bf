// A spreadsheet runs a cell that starts like a formula, and turns "007" or "1/2" into
// a number. A leading apostrophe prevents both, so one in the text is escaped too.
const NEEDS_ESCAPE =
  /^\s*['=+\-@＝＋－＠]|^[\s.,:/%$€£¥()-]*\d[\d\s.,:/%$€£¥()e+-]*$/i;

export function escapeCell(text) {
  return NEEDS_ESCAPE.test(text) ? `'${text}` : text;
}

export function unescapeCell(text) {
  return text.startsWith("'") && NEEDS_ESCAPE.test(text.slice(1))
    ? text.slice(1)
    : text;
}
