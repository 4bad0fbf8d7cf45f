// A spreadsheet runs a cell that starts with one of these. Apostrophes before one are guarded too, so that
// taking the guard off gives back exactly what was written.
const FORMULA_START = /^'*[=+\-@＝＋－＠]/;

export const guardFormula = (text: string): string => (FORMULA_START.test(text) ? `'${text}` : text);

export const unguardFormula = (text: string): string =>
  text.startsWith("'") && FORMULA_START.test(text) ? text.slice(1) : text;
