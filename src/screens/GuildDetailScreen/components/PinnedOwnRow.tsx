import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {LeaderboardEntry} from '../../../shared/api';
import {formatOrdinal} from '../../../shared/format';
import {createFade, motion, useTheme} from '../../../shared/theme';
import {Entrance, LinearFill, Touchable} from '../../../shared/ui';
import {useStyleSheet} from '../styles';
import {LeaderboardRow} from './LeaderboardRow';

interface PinnedOwnRowProps {
  entry: LeaderboardEntry;
  onPress: () => void;
}

/** A floating copy of the user's row. Its delay lets a new list report its visible rows first. */
export function PinnedOwnRow({
  entry,
  onPress,
}: PinnedOwnRowProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyleSheet();
  const {colors, spacing} = useTheme();
  return (
    <Entrance
      fromOffsetY={spacing.lg}
      delayMs={motion.durations.open}
      style={styles.pinnedRow}>
      <LinearFill gradient={createFade(colors.background, [0, 1], [0, 0.5])} />
      <Touchable
        aria-label={t('guilds.leaderboard.showOwnRow', {
          rank: formatOrdinal(entry.rank),
        })}
        onPress={onPress}>
        <View aria-hidden>
          <LeaderboardRow
            entry={entry}
            isFirst
            isLast
            style={styles.pinnedRowFace}
          />
        </View>
      </Touchable>
    </Entrance>
  );
}
