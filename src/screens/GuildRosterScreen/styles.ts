import {defineStyles} from '../../shared/theme';

export const useStyleSheet = defineStyles(({gutter, sizes, spacing}) => ({
  skeleton: {margin: gutter},
  sectionHeader: {marginHorizontal: gutter, marginTop: spacing.lg},
  footer: {padding: gutter},
  row: {
    gap: spacing.md,
    minHeight: sizes.row,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  rowTexts: {flex: 1},
  rowDetails: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: spacing.xxs,
  },
  removeButton: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    margin: -spacing.xs,
  },
}));
