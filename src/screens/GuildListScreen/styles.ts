import {defineStyles} from '../../shared/theme';

export const useStyleSheet = defineStyles(
  ({colors, gutter, radii, spacing}) => ({
    content: {
      flexGrow: 1,
      gap: spacing.md,
      padding: gutter,
      paddingTop: spacing.sm,
    },
    buttons: {flexDirection: 'row', gap: spacing.md},
    fill: {flex: 1},
    sectionHeader: {marginTop: spacing.sm, marginBottom: -spacing.xxs},
    identity: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.md,
      paddingVertical: 10,
    },
    titles: {flex: 1, gap: spacing.xs},
    details: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      gap: 6,
    },
    avatars: {flexDirection: 'row', paddingLeft: spacing.xs},
    avatar: {marginLeft: -spacing.xs, boxShadow: `0 0 0 2px ${colors.surface}`},
    rankLine: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      columnGap: spacing.md,
      marginHorizontal: spacing.lg,
      paddingVertical: 9,
      borderTopWidth: 1,
      borderColor: colors.surfaceMuted,
    },
    rank: {flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 6},
    rankText: {flexShrink: 1},
    skeleton: {gap: spacing.md},
    // Not a Card, whose shadow the skeleton would clip.
    skeletonCard: {borderRadius: radii.card, backgroundColor: colors.surface},
    skeletonLine: {marginVertical: spacing.xs},
    emptyCard: {
      flex: 1,
      marginHorizontal: gutter,
      marginTop: spacing.sm,
      marginBottom: spacing.md,
    },
    leftCrest: {
      position: 'absolute',
      left: 2,
      top: 132,
      transform: [{rotate: '-12deg'}],
    },
    rightCrest: {
      position: 'absolute',
      right: 4,
      top: 140,
      transform: [{rotate: '12deg'}],
    },
  }),
);
