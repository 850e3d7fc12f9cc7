import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Animated from 'react-native-reanimated';

import {useAccount} from '../../../entities/session';
import type {Category, LeaderboardEntry} from '../../../shared/api';
import {defineStyles} from '../../../shared/theme';
import {Icon} from '../../../shared/ui';
import {describeEntry} from '../model/describeEntry';
import {getPodiumSlots} from '../model/podium';
import {CARD_OVERLAP, reorderTransition} from '../styles';
import {CategoryGlow} from './CategoryGlow';
import {EntryRating} from './EntryRating';
import {PodiumPlayer} from './PodiumPlayer';
import {PodiumStep} from './PodiumStep';

interface PodiumProps {
  category: Category;
  entries: LeaderboardEntry[];
}

export function Podium({category, entries}: PodiumProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyleSheet();
  const {userId} = useAccount();
  return (
    <View style={styles.podium}>
      <CategoryGlow category={category} part="podium" />
      {getPodiumSlots(entries).map(({rank, entry}) =>
        entry ? (
          <Animated.View
            key={entry.userId}
            accessible
            aria-label={describeEntry(t, entry, entry.userId === userId)}
            layout={reorderTransition}
            style={styles.column}>
            <PodiumPlayer
              entry={entry}
              rank={rank}
              isOwn={entry.userId === userId}
            />
            <PodiumStep rank={rank}>
              <EntryRating entry={entry} color="onBright" />
            </PodiumStep>
          </Animated.View>
        ) : (
          <View key={rank} aria-hidden style={styles.column}>
            <View style={styles.vacantAvatar}>
              <Icon name="account-outline" color="onStageSecondary" />
            </View>
            <PodiumStep rank={rank} isVacant />
          </View>
        ),
      )}
    </View>
  );
}

const useStyleSheet = defineStyles(
  ({colors, gutter, isCompact, radii, spacing}) => ({
    podium: {
      flexDirection: 'row',
      gap: 6,
      // The tallest column's height, so that the list stays still between categories.
      minHeight: isCompact ? 228 : 292,
      marginBottom: -CARD_OVERLAP,
      paddingHorizontal: gutter + spacing.md,
    },
    column: {flex: 1, alignItems: 'center', justifyContent: 'flex-end'},
    vacantAvatar: {
      marginBottom: spacing.md,
      padding: isCompact ? spacing.sm : spacing.md,
      borderWidth: 2,
      borderStyle: 'dashed',
      borderRadius: radii.pill,
      borderColor: colors.stageTrack,
    },
  }),
);
