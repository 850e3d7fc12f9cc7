import {defineStyles, withOpacity} from '../../theme';

/** The outline of a text field or a code box in each state. */
export const useOutlineStyles = defineStyles(({colors}) => ({
  idle: {
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: {
    borderColor: colors.primary,
    boxShadow: `0 0 0 3px ${withOpacity(colors.primary, 0.13)}`,
  },
  invalid: {
    borderColor: colors.danger,
    boxShadow: `0 0 0 3px ${withOpacity(colors.danger, 0.1)}`,
  },
}));
