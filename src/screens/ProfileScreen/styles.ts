import {defineStyles} from '../../shared/theme';

export const useStyleSheet = defineStyles(({isCompact, spacing}) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 64,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: isCompact ? spacing.xs : spacing.sm,
  },
  rowTexts: {flex: 1, gap: spacing.xs},
  rowDetail: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 6,
  },
  rowValue: {alignItems: 'flex-end'},
  chevron: {marginLeft: spacing.xxs - spacing.md},
  footnote: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
  },
  footnoteText: {flex: 1},
}));
