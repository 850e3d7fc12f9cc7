import {defineStyles} from '../../shared/theme';

export const useStyleSheet = defineStyles(
  ({colors, formGutter, isCompact, radii, spacing}) => ({
    content: {flexGrow: 1, overflow: 'hidden'},
    navBar: {zIndex: 1, marginBottom: isCompact ? -spacing.lg : 0},
    celebration: {
      flexGrow: 1,
      justifyContent: 'center',
      gap: spacing.xs,
      paddingHorizontal: formGutter,
      paddingBottom: spacing.md,
    },
    emblem: {
      alignItems: 'center',
      marginBottom: isCompact ? spacing.sm : spacing.xxxl,
    },
    panel: {
      gap: isCompact ? spacing.md : spacing.xl,
      paddingHorizontal: formGutter,
      paddingTop: isCompact ? spacing.lg : 28,
      borderTopLeftRadius: radii.sheet,
      borderTopRightRadius: radii.sheet,
      backgroundColor: colors.surface,
    },
    titles: {gap: spacing.xs},
    buttons: {gap: isCompact ? spacing.sm : spacing.md},
  }),
);
