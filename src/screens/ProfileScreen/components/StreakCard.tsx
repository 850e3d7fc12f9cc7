import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useCurrentStreak} from '../../../entities/answer-queue';
import {
  describeStreak,
  describeStreakLength,
  describeToday,
  MiniCalendar,
  StreakFlame,
  StreakSheet,
  useStreakQuery,
} from '../../../entities/streak';
import {useOpenFeed} from '../../../shared/navigation';
import {useHasLargeText} from '../../../shared/theme';
import {Card, Icon, RetryCard, Text, Touchable} from '../../../shared/ui';
import {useStyleSheet} from '../styles';
import {StatListSkeleton} from './StatListSkeleton';

export function StreakCard(): ReactElement {
  const {t} = useTranslation();
  const styles = useStyleSheet();
  const hasLargeText = useHasLargeText();
  const openFeed = useOpenFeed();
  const {isLoadingError, refetch} = useStreakQuery();
  const streak = useCurrentStreak();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function handlePlay(): void {
    setIsSheetVisible(false);
    openFeed();
  }

  if (isLoadingError) {
    return <RetryCard title={t('streak.loadFailed')} onRetry={refetch} />;
  }
  if (!streak) {
    return <StatListSkeleton rowCount={1} />;
  }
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
