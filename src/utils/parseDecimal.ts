const DECIMAL_PATTERN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;

/**
 * Parses typed text such as "0,20", " .5 " or "−0.05". A comma or a point is always the decimal separator, because a
 * decimal keypad has no grouping key. Returns null for anything else, including "" and "1,234.5".
 */
export function parseDecimal(text: string): number | null {
  const normalizedText = text.replace(/\s/g, '').replace(/^[−–]/, '-');
  if (!DECIMAL_PATTERN.test(normalizedText)) {
    return null;
  }
  const value = Number(normalizedText.replace(',', '.'));
  return Number.isFinite(value) ? value : null;
}
