import {defineStyles} from '../../shared/theme';

export const useStyleSheet = defineStyles(
  ({formGutter, isCompact, spacing}) => ({
    content: {flexGrow: 1},
    hero: {flexGrow: 1, overflow: 'hidden'},
    curve: {height: isCompact ? 28 : 44, marginBottom: -1},
    body: {
      paddingHorizontal: formGutter,
    },
    pitch: {
      alignItems: 'center',
      gap: isCompact ? spacing.xxs : 6,
      paddingTop: isCompact ? 0 : spacing.md,
      paddingBottom: isCompact ? spacing.md : spacing.xxxl,
    },
    brand: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      marginBottom: isCompact ? spacing.xs : 10,
    },
    legal: {paddingVertical: isCompact ? 14 : spacing.lg},
    // The links' touch targets overlap the padding, so wrapped lines stay close.
    legalLinks: {marginVertical: -14},
    legalRow: {
      maxWidth: '100%',
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'center',
      columnGap: 3,
    },
  }),
);
