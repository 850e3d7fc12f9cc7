import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useStreakStatus} from '../../../entities/answer-queue';
import {
  describeStreak,
  describeStreakLength,
  describeToday,
  MiniCalendar,
  StreakFlame,
  StreakSheet,
  updateStreak,
  useStreakQuery,
} from '../../../entities/streak';
import {useOpenFeed} from '../../../shared/navigation';
import {toLocalDate, useCurrentMinute} from '../../../shared/time';
import {Card, Icon, ListRow, Text, Touchable} from '../../../shared/ui';
import {useHasLargeText} from '../hooks/useHasLargeText';
import {useStyleSheet} from '../styles';
import {StatListSkeleton} from './StatListSkeleton';

export function StreakCard(): ReactElement {
  const {t} = useTranslation();
  const styles = useStyleSheet();
  const hasLargeText = useHasLargeText();
  const openFeed = useOpenFeed();
  const {data: fetchedStreak, isLoadingError, refetch} = useStreakQuery();
  const status = useStreakStatus();
  const deviceDate = toLocalDate(useCurrentMinute());
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function handlePlay(): void {
    setIsSheetVisible(false);
    openFeed();
  }

  if (isLoadingError) {
    return (
      <Card>
        <ListRow
          icon="fire"
          title={t('streak.loadFailed')}
          value={t('common.retry')}
          onPress={refetch}
        />
      </Card>
    );
  }
  if (!fetchedStreak) {
    return <StatListSkeleton rowCount={1} />;
  }
  const streak = updateStreak(fetchedStreak, status, deviceDate);
  return (
    <Card>
      <Touchable
        aria-label={describeStreak(t, streak)}
        accessibilityHint={t('streak.hint')}
        onPress={() => setIsSheetVisible(true)}
        style={styles.row}>
        <StreakFlame isLit={streak.isTodayComplete} size={40} />
        <View style={styles.rowTexts}>
          <Text variant="explanation" font="bold">
            {describeStreakLength(t, streak)}
          </Text>
          <Text variant="caption" font="medium" color="textSecondary">
            {describeToday(t, streak)}
          </Text>
        </View>
        {!hasLargeText && <MiniCalendar streak={streak} />}
        <Icon
          name="chevron-right"
          size={18}
          color="borderStrong"
          style={styles.chevron}
        />
      </Touchable>
      <StreakSheet
        streak={streak}
        isVisible={isSheetVisible}
        onDismiss={() => setIsSheetVisible(false)}
        onPlay={handlePlay}
      />
    </Card>
  );
}
