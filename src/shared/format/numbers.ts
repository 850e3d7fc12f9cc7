const MINUS_SIGN = '\u2212';
const integerFormat = new Intl.NumberFormat('en-US', {
  maximumFractionDigits: 0,
});
const ordinalSuffixes: Record<number, string> = {1: 'st', 2: 'nd', 3: 'rd'};

/** 1262 becomes "1,262". */
export function formatNumber(value: number): string {
  const rounded = Math.round(value);
  return (
    (rounded < 0 ? MINUS_SIGN : '') + integerFormat.format(Math.abs(rounded))
  );
}

/** "+14", "−13" or "0". Hermes on iOS lacks NumberFormat's `signDisplay`. */
export function formatDelta(delta: number): string {
  return (Math.round(delta) > 0 ? '+' : '') + formatNumber(delta);
}

/** 0.587 becomes "59%". */
export function formatPercent(ratio: number): string {
  return `${formatNumber(ratio * 100)}%`;
}

/** 1042 becomes "1,042nd". Hermes lacks Intl.PluralRules. */
export function formatOrdinal(value: number): string {
  const tensDigit = Math.floor(value / 10) % 10;
  const suffix = tensDigit === 1 ? undefined : ordinalSuffixes[value % 10];
  return formatNumber(value) + (suffix ?? 'th');
}
