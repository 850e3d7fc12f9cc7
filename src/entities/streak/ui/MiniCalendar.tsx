import type {ReactElement} from 'react';
import {View} from 'react-native';

import type {Streak} from '../../../shared/api';
import {defineStyles, tierPalettes} from '../../../shared/theme';
import {listCalendarWeeks} from '../model/calendar';

const WEEK_COUNT = 4;

/** The recent weeks as dots: large for a completed day, small for any other. */
export function MiniCalendar({streak}: {streak: Streak}): ReactElement {
  const styles = useStyleSheet();
  return (
    <View aria-hidden style={styles.calendar}>
      {listCalendarWeeks(streak, WEEK_COUNT).map((days, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {days.map(({date, isComplete, isToday}) => (
            <View
              key={date}
              style={[
                styles.day,
                isComplete && styles.completeDay,
                isToday && styles.today,
                !isComplete && !isToday && styles.emptyDay,
              ]}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyleSheet = defineStyles(({colors, radii, spacing}) => ({
  calendar: {gap: spacing.xxs},
  week: {flexDirection: 'row', gap: spacing.xxs},
  day: {width: 9, height: 9, borderRadius: radii.pill},
  completeDay: {backgroundColor: tierPalettes.legendary.fill},
  emptyDay: {backgroundColor: colors.border, transform: [{scale: 0.65}]},
  today: {borderWidth: 1.5, borderColor: colors.warning},
}));
