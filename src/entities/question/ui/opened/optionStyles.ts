import {defineStyles} from '../../../../shared/theme';

/** Shared by open and revealed options. The last four keys are the OptionMarks. */
export const useOptionStyles = defineStyles(({colors, spacing}) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingRight: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 2,
  },
  text: {flex: 1},
  denseText: {fontSize: 15, lineHeight: 19},
  none: {
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  picked: {borderColor: colors.primary, backgroundColor: colors.primarySoft},
  correct: {borderColor: colors.success, backgroundColor: colors.successSoft},
  wrong: {borderColor: colors.danger, backgroundColor: colors.dangerSoft},
}));
