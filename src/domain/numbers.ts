const UNITS = /^[₩\\]|(?:점|원|분|%|개|번|문항|학년도|년|pts?|points?|min|won)$/gi;
const THOUSANDS = /^[+-]?[1-9]\d{0,2}(?:,\d{3})+(?:\.\d+)?$/;
const DECIMAL = /^[+-]?(?:\d+[.,]?\d*|[.,]\d+)$/;

/** Reads a number as people type it. An empty field is null, never zero; anything unreadable is NaN. */
export function readNumber(typed: string): number | null {
  const text = typed.normalize('NFKC').replace('−', '-').trim();
  if (text === '') return null;
  const digits = text.replace(UNITS, '').trim();
  if (THOUSANDS.test(digits)) return Number(digits.replaceAll(',', ''));
  return DECIMAL.test(digits) ? Number(digits.replace(',', '.')) : NaN;
}

/** Drops floating-point dust and the sign of −0, so that 0.5 on paper is not 0.49999999999999994. */
export function exact(value: number): number {
  return Number(value.toFixed(9)) + 0;
}
