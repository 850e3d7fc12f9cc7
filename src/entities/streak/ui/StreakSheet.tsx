import dayjs from 'dayjs';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Streak} from '../../../shared/api';
import {defineStyles, maxFontScales, useIsCompact} from '../../../shared/theme';
import {BottomSheet, Button, SectionHeader, Text} from '../../../shared/ui';
import {listCalendarWeeks} from '../model/calendar';
import {describeStreakLength, describeToday} from '../model/describeStreak';
import {CalendarWeek} from './CalendarWeek';
import {StreakFlame} from './StreakFlame';

const WEEK_COUNT = 6;

interface StreakSheetProps {
  streak: Streak;
  isVisible: boolean;
  onDismiss: () => void;
  /** Adds a button while today is incomplete. */
  onPlay?: () => void;
}

export function StreakSheet({
  streak,
  onPlay,
  ...sheetProps
}: StreakSheetProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyleSheet();
  const isCompact = useIsCompact();
  const weeks = listCalendarWeeks(streak, WEEK_COUNT);
  const footer =
    onPlay && !streak.isTodayComplete ? (
      <Button label={t('streak.play')} icon="cards" onPress={onPlay} />
    ) : (
      <Button
        kind="secondary"
        label={t('common.done')}
        onPress={sheetProps.onDismiss}
      />
    );
  return (
    <BottomSheet footer={footer} {...sheetProps}>
      <View style={styles.summary}>
        <StreakFlame
          isLit={streak.isTodayComplete}
          size={isCompact ? 48 : 60}
        />
        <View style={styles.column}>
          <Text role="heading" variant="title">
            {describeStreakLength(t, streak)}
          </Text>
          <Text variant="small" color="textSecondary">
            {describeToday(t, streak)}
          </Text>
        </View>
      </View>
      <SectionHeader
        title={t('streak.calendarTitle', {weekCount: WEEK_COUNT})}
        detail={t('streak.longest', {count: streak.longestDays})}
      />
      <View style={styles.calendar}>
        <View aria-hidden style={styles.weekdays}>
          {weeks[0]?.map(({date}) => (
            <Text
              key={date}
              variant="caption"
              color="textSecondary"
              align="center"
              maxFontSizeMultiplier={maxFontScales.large}
              style={styles.column}>
              {dayjs(date).format('dd')}
            </Text>
          ))}
        </View>
        {weeks.map((days, weekIndex) => (
          <CalendarWeek key={weekIndex} days={days} />
        ))}
      </View>
    </BottomSheet>
  );
}

const useStyleSheet = defineStyles(({colors, gutter, radii, spacing}) => ({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: gutter + spacing.xs,
  },
  column: {flex: 1},
  calendar: {
    gap: 6,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.background,
  },
  weekdays: {flexDirection: 'row'},
}));
