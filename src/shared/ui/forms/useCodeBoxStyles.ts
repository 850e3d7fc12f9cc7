import {defineStyles} from '../../theme';

export const useCodeBoxStyles = defineStyles(
  ({colors, isCompact, radii, spacing}) => ({
    row: {
      flexDirection: 'row',
      alignSelf: 'stretch',
      gap: isCompact ? 6 : spacing.sm,
    },
    box: {
      flex: 1,
      minHeight: isCompact ? 52 : 62,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.control,
    },
    readOnlyBox: {backgroundColor: colors.primarySoft},
    caret: {
      width: 2,
      height: 26,
      borderRadius: 1,
      backgroundColor: colors.primary,
    },
    // iOS delivers no touches to a view whose opacity is 0.01 or less.
    invisibleInput: {opacity: 0.02, color: colors.transparent, fontSize: 1},
  }),
);
