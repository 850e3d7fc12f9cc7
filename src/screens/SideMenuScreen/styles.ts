import {defineStyles} from '../../shared/theme';

export const useStyleSheet = defineStyles(
  ({colors, formGutter, gutter, isCompact, radii, spacing}) => ({
    content: {flexGrow: 1},
    rows: {padding: formGutter - spacing.md},
    lastRows: {marginTop: 'auto'},
    section: {
      marginHorizontal: formGutter,
      paddingTop: gutter,
      borderTopWidth: 1,
      borderTopColor: colors.surfaceMuted,
    },
    tiles: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      gap: spacing.sm,
      marginTop: gutter - spacing.xs,
    },
    tile: {
      flexGrow: 1,
      flexBasis: 0,
      alignItems: 'center',
      paddingVertical: gutter - spacing.xs,
      borderRadius: radii.button,
      backgroundColor: colors.background,
    },
    fullWidthTile: {flexBasis: '100%'},
    tileRating: {marginTop: isCompact ? spacing.xs : spacing.sm},
    footer: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingBottom: spacing.md,
    },
    texts: {flex: 1},
  }),
);
