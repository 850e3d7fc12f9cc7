export type {DateInput} from '../time';
export {
  countCalendarDays,
  formatLongDate,
  formatRelativeDate,
  formatShortDate,
} from './dates';
export {formatDuration, formatInterval} from './durations';
export {
  formatDelta,
  formatNumber,
  formatOrdinal,
  formatPercent,
} from './numbers';
export {countCharacters, getInitial, joinDetails, joinSentences} from './text';
export {useFormatTime} from './useFormatTime';
