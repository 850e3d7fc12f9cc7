import {defineStyles} from '../../shared/theme';

export const useStyleSheet = defineStyles(({gutter, spacing}) => ({
  card: {gap: spacing.md, padding: gutter},
  cardHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
}));
