import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {useCurrentStreak} from '../../../entities/answer-queue';
import {
  describeStreak,
  StreakPill,
  StreakSheet,
} from '../../../entities/streak';
import {sizes} from '../../../shared/theme';
import {Touchable} from '../../../shared/ui';

export function StreakButton(): ReactElement | null {
  const {t} = useTranslation();
  const streak = useCurrentStreak();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  if (!streak) {
    return null;
  }
  return (
    <>
      <Touchable
        aria-label={describeStreak(t, streak)}
        onPress={() => setIsSheetVisible(true)}
        style={styles.target}>
        <StreakPill streak={streak} />
      </Touchable>
      <StreakSheet
        streak={streak}
        isVisible={isSheetVisible}
        onDismiss={() => setIsSheetVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  target: {minHeight: sizes.touchTarget, justifyContent: 'center'},
});
