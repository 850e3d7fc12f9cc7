import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {useStreakStatus} from '../../../entities/answer-queue';
import {
  describeStreak,
  StreakPill,
  StreakSheet,
  updateStreak,
  useStreakQuery,
} from '../../../entities/streak';
import {sizes} from '../../../shared/theme';
import {toLocalDate, useCurrentMinute} from '../../../shared/time';
import {Touchable} from '../../../shared/ui';

export function StreakButton(): ReactElement | null {
  const {t} = useTranslation();
  const {data: streak} = useStreakQuery();
  const status = useStreakStatus();
  const today = toLocalDate(useCurrentMinute());
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  if (!streak) {
    return null;
  }
  return (
    <>
      <Touchable
        aria-label={describeStreak(t, status)}
        onPress={() => setIsSheetVisible(true)}
        style={styles.target}>
        <StreakPill streak={status} />
      </Touchable>
      <StreakSheet
        streak={updateStreak(streak, status, today)}
        isVisible={isSheetVisible}
        onDismiss={() => setIsSheetVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  target: {minHeight: sizes.touchTarget, justifyContent: 'center'},
});
