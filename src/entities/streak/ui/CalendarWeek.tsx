import dayjs from 'dayjs';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {formatShortDate} from '../../../shared/format';
import {defineStyles, maxFontScales} from '../../../shared/theme';
import {Text} from '../../../shared/ui';
import type {CalendarDay} from '../model/calendar';

/** The day of the month, or the month's name on its first day. */
function formatDay(date: string): string {
  const day = dayjs(date);
  return day.format(day.date() === 1 ? 'MMM' : 'D');
}

/** One calendar row, in which consecutive completed days join into a bar. */
export function CalendarWeek({days}: {days: CalendarDay[]}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyleSheet();
  const completeDays = days.filter(day => day.isComplete);
  const label = t('streak.week', {
    count: completeDays.length,
    date: formatShortDate(days[0]?.date ?? ''),
    weekdays: completeDays
      .map(day => dayjs(day.date).format('dddd'))
      .join(', '),
  });
  return (
    <View accessible role="img" aria-label={label} style={styles.week}>
      {days.map((day, index) => (
        <View
          key={day.date}
          style={[
            styles.cell,
            day.isComplete && styles.completeCell,
            !days[index - 1]?.isComplete && styles.runStart,
            !days[index + 1]?.isComplete && styles.runEnd,
          ]}>
          {/* After travel westward, a completed date can be later than today. */}
          {day.isFuture && !day.isComplete ? (
            <View style={styles.futureDay} />
          ) : (
            <DayNumber day={day} />
          )}
        </View>
      ))}
    </View>
  );
}

function DayNumber({day}: {day: CalendarDay}): ReactElement {
  const styles = useStyleSheet();
  const todayStyle = day.isComplete ? styles.completeToday : styles.today;
  return (
    <View style={[styles.day, day.isToday && todayStyle]}>
      <Text
        variant="label"
        font={day.isComplete ? 'bold' : 'medium'}
        color={day.isComplete ? 'onGold' : 'textSecondary'}
        maxFontSizeMultiplier={maxFontScales.large}>
        {formatDay(day.date)}
      </Text>
    </View>
  );
}

const useStyleSheet = defineStyles(({colors, isCompact}) => {
  const size = isCompact ? 32 : 38;
  const radius = size / 2;
  return {
    week: {flexDirection: 'row'},
    cell: {flex: 1, height: size, justifyContent: 'center'},
    completeCell: {backgroundColor: colors.gold},
    runStart: {borderTopLeftRadius: radius, borderBottomLeftRadius: radius},
    runEnd: {borderTopRightRadius: radius, borderBottomRightRadius: radius},
    day: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius,
    },
    today: {borderWidth: 2, borderColor: colors.primaryText},
    completeToday: {borderWidth: 2, borderColor: colors.goldEdge},
    futureDay: {
      alignSelf: 'center',
      width: 6,
      height: 6,
      borderRadius: 3,
      backgroundColor: colors.border,
    },
  };
});
