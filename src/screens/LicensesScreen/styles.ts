import {defineStyles} from '../../shared/theme';

export const useLicensesStyles = defineStyles(({gutter, spacing}) => ({
  content: {paddingHorizontal: gutter},
  intro: {
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
  entry: {marginBottom: spacing.sm},
  paragraph: {marginBottom: spacing.md},
}));
