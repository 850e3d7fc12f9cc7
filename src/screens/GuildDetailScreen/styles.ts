import {LinearTransition} from 'react-native-reanimated';

import {defineStyles, motion} from '../../shared/theme';

/** How far the first card reaches over the foot of the podium. */
export const CARD_OVERLAP = 22;

/** Moves a row or a podium column to its new rank. Reduced motion disables it. */
export const reorderTransition = LinearTransition.duration(
  motion.durations.draw,
);

export const useStyleSheet = defineStyles(
  ({colors, gutter, radii, shadows, spacing}) => ({
    fill: {flex: 1},
    overscroll: {
      position: 'absolute',
      top: 0,
      left: 0,
      right: 0,
      height: '50%',
    },
    listContent: {flexGrow: 1, backgroundColor: colors.background},
    footer: {gap: spacing.md, paddingHorizontal: gutter, paddingBottom: gutter},
    promptCard: {gap: spacing.md, padding: gutter},
    pinnedRow: {
      position: 'absolute',
      left: 0,
      right: 0,
      bottom: 0,
      paddingBottom: spacing.sm,
    },
    pinnedRowFace: {
      borderRadius: radii.card,
      borderColor: colors.primary,
      boxShadow: shadows.stageCard,
    },
    unratedBar: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: gutter,
      paddingVertical: spacing.sm,
      backgroundColor: colors.primarySoft,
    },
    unratedButton: {maxWidth: '60%'},
  }),
);
