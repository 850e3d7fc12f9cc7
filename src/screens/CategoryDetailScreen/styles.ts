import {defineStyles} from '../../shared/theme';

export const useStyleSheet = defineStyles(({gutter, isCompact, spacing}) => ({
  // A fixed size keeps the art clear of the rating when large text makes the header taller.
  backdrop: {
    top: undefined,
    bottom: 0,
    right: -spacing.sm,
    height: isCompact ? 186 : 236,
  },
  card: {gap: spacing.md, padding: gutter},
  cardHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
}));
