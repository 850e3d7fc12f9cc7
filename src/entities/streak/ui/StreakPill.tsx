import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Streak} from '../../../shared/api';
import {formatNumber} from '../../../shared/format';
import {Pill} from '../../../shared/ui';
import {describeStreak} from '../model/describeStreak';
import {StreakFlame} from './StreakFlame';

/** The streak's length beside a flame, which is lit once today is complete. */
export function StreakPill({streak}: {streak: Streak}): ReactElement {
  const {t} = useTranslation();
  return (
    <View accessible role="img" aria-label={describeStreak(t, streak)}>
      <Pill
        tone="surface"
        label={formatNumber(streak.currentDays)}
        leading={<StreakFlame isLit={streak.isTodayComplete} size={18} />}
      />
    </View>
  );
}
