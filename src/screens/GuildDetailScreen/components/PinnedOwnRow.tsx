import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {LeaderboardEntry} from '../../../shared/api';
import {formatOrdinal} from '../../../shared/format';
import {motion, spacing} from '../../../shared/theme';
import {Entrance, Touchable} from '../../../shared/ui';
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
  return (
    <Entrance
      fromOffsetY={spacing.lg}
      delayMs={motion.durations.open}
      style={styles.pinnedRow}>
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
