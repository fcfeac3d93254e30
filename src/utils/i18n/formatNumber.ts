const numberFormat = new Intl.NumberFormat('en-GB');

/** "2,318", or "−187" with a typographic minus. */
export function formatNumber(value: number): string {
  return numberFormat.format(value).replace('-', '−');
}
