import {defineStyles} from '../../shared/theme';

export const useStyleSheet = defineStyles(({gutter, spacing}) => ({
  card: {gap: spacing.md, padding: gutter},
  cardTitle: {
    paddingHorizontal: gutter,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
  },
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  rowTexts: {flex: 1},
  estimate: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
    marginTop: spacing.xxs,
  },
  note: {gap: spacing.xs, padding: spacing.xs},
  sectionHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: spacing.sm,
    marginHorizontal: spacing.xs,
  },
  intro: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
}));
