import {defineStyles} from '../../shared/theme';

export const useStyleSheet = defineStyles(
  ({colors, gutter, isCompact, radii, sizes, spacing}) => {
    const ringSize = isCompact ? 108 : 136;
    return {
      header: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: isCompact ? spacing.lg : spacing.xl,
        paddingHorizontal: spacing.xs,
        paddingTop: gutter,
        paddingBottom: spacing.xs,
      },
      ring: {
        width: ringSize,
        height: ringSize,
        alignItems: 'center',
        justifyContent: 'center',
      },
      texts: {flex: 1, gap: spacing.xxs},
      gapsCard: {padding: gutter},
      chips: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        gap: 6,
        marginTop: spacing.md,
      },
      chip: {
        flexGrow: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        minHeight: sizes.button,
        paddingHorizontal: spacing.sm,
        paddingVertical: spacing.xs,
        borderRadius: radii.control,
        backgroundColor: colors.background,
      },
      chipLabel: {flex: 1},
      leadersTitle: {padding: gutter, paddingBottom: spacing.md},
      row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingHorizontal: gutter,
        paddingVertical: 10,
      },
      leader: {flexDirection: 'row', alignItems: 'center', gap: 6},
      rating: {alignItems: 'flex-end'},
    };
  },
);
