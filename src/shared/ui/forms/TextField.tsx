import {useState, type ReactElement} from 'react';
import {TextInput, View, type TextInputProps} from 'react-native';
import {defineStyles, maxFontScales, useTheme} from '../../theme';
import {Text} from '../content/Text';
import {FieldError, type FieldErrorProps} from './FieldError';
import {useOutlineStyles} from './useOutlineStyles';

interface TextFieldProps extends Omit<
  TextInputProps,
  'style' | 'onFocus' | 'onBlur'
> {
  /** The accessibility label, and the placeholder unless one is given. */
  label: string;
  /** A short note inside the field, such as "17 / 30". */
  hint?: string;
  error?: FieldErrorProps | null;
}

export function TextField({
  label,
  hint,
  error,
  multiline,
  ...inputProps
}: TextFieldProps): ReactElement {
  const {colors} = useTheme();
  const styles = useStyleSheet();
  const outline = useOutlineStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View>
      <View
        style={[
          styles.field,
          !multiline && styles.singleLineField,
          outline.idle,
          isFocused && outline.focused,
          error && outline.invalid,
        ]}>
        <TextInput
          aria-label={label}
          accessibilityHint={hint}
          placeholder={label}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          maxFontSizeMultiplier={maxFontScales.regular}
          multiline={multiline}
          submitBehavior={multiline ? 'newline' : 'submit'}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            styles.input,
            multiline ? styles.multilineInput : styles.singleLineInput,
            !inputProps.value && styles.emptyInput,
          ]}
          {...inputProps}
        />
        {hint ? (
          <Text
            variant="caption"
            color="textSecondary"
            align="right"
            maxFontSizeMultiplier={maxFontScales.large}
            style={styles.hint}>
            {hint}
          </Text>
        ) : null}
      </View>
      {error && <FieldError {...error} />}
    </View>
  );
}

const useStyleSheet = defineStyles(
  ({colors, fonts, isCompact, radii, sizes, spacing, typography}) => ({
    field: {minHeight: sizes.field, borderRadius: radii.button},
    singleLineField: {flexDirection: 'row', alignItems: 'center'},
    // The field draws the focus ring, so the input has no outline of its own.
    input: {
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
      color: colors.text,
      outlineWidth: 0,
      outlineStyle: 'solid',
    },
    // No lineHeight: iOS would misalign a single line vertically.
    singleLineInput: {
      flex: 1,
      minWidth: 0,
      paddingRight: spacing.xs,
      alignSelf: 'stretch',
      fontFamily: fonts.displayBold,
      fontSize: typography[isCompact ? 'body' : 'subheading'].fontSize,
    },
    multilineInput: {
      ...typography.body,
      minHeight: 88,
      maxHeight: 160,
      textAlignVertical: 'top',
    },
    emptyInput: {fontFamily: fonts.medium},
    hint: {paddingRight: spacing.lg, paddingVertical: spacing.sm},
  }),
);
