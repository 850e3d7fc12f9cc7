import {defineStyles} from '../../shared/theme';

export const useStyleSheet = defineStyles(
  ({formGutter, isCompact, spacing}) => ({
    content: {flexGrow: 1, overflow: 'hidden', paddingHorizontal: formGutter},
    celebration: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: isCompact ? spacing.xs : 10,
      paddingVertical: spacing.lg,
    },
    button: {margin: formGutter, marginBottom: spacing.md},
  }),
);
