/** What a spreadsheet would take for a formula, or turn into a date or a shorter number. */
const MISREAD = /^'*(?:[=+\-@＝＋－＠]|\d+(?:[-/:]\d+)+$|0\d+$)/;

/** A leading apostrophe keeps a student's text as text. */
export function guarded(text: string): string {
  return MISREAD.test(text) ? `'${text}` : text;
}

export function unguarded(cell: string): string {
  return cell.startsWith("'") && MISREAD.test(cell) ? cell.slice(1) : cell;
}
