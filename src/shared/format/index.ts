export {
  countCalendarDays,
  formatLongDate,
  formatRelativeDate,
  formatShortDate,
  formatTime,
  type DateInput,
} from './dates';
export {formatDuration, formatInterval} from './durations';
export {
  formatDelta,
  formatNumber,
  formatOrdinal,
  formatPercent,
} from './numbers';
export {countCharacters, getInitial, joinDetails, joinSentences} from './text';
