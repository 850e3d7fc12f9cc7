import {useState, type ReactElement} from 'react';
import {
  Platform,
  StyleSheet,
  TextInput,
  View,
  type TextInputProps,
} from 'react-native';
import {Text} from '../content/Text';
import {useHaptic} from '../feedback/useHaptic';
import {Shake} from '../motion/Shake';
import {applyCodeEdit, CODE_LENGTH, type CodeKind} from './codeText';
import {useCodeBoxStyles} from './useCodeBoxStyles';
import {useOutlineStyles} from './useOutlineStyles';

interface CodeInputProps extends Pick<
  TextInputProps,
  'autoFocus' | 'onSubmitEditing'
> {
  /** The accessibility label. */
  label: string;
  kind: CodeKind;
  value: string;
  /** Receives at most six valid characters, in upper case. */
  onChange: (code: string) => void;
  /** Turns the boxes red and shakes them. */
  isInvalid?: boolean;
}

const keyboardProps: Record<CodeKind, TextInputProps> = {
  digits: {inputMode: 'numeric', autoComplete: 'one-time-code'},
  alphanumeric: {
    autoCapitalize: 'characters',
    autoComplete: 'off',
    // Each is the platform's Latin keyboard without word suggestions.
    keyboardType: Platform.select({
      ios: 'ascii-capable',
      android: 'visible-password',
    }),
    returnKeyType: 'go',
  },
};

/** Six boxes under one invisible input, so that paste and autofill work. */
export function CodeInput({
  label,
  kind,
  value,
  onChange,
  isInvalid = false,
  ...inputProps
}: CodeInputProps): ReactElement {
  const styles = useCodeBoxStyles();
  const outline = useOutlineStyles();
  const [isFocused, setIsFocused] = useState(false);
  useHaptic('warning', isInvalid);

  function handleChangeText(text: string): void {
    const code = applyCodeEdit({
      currentCode: value,
      text,
      kind,
      isCurrentCodeInvalid: isInvalid,
    });
    if (code !== value) {
      onChange(code);
    }
  }

  return (
    <Shake isActive={isInvalid}>
      <View aria-hidden style={styles.row}>
        {Array.from({length: CODE_LENGTH}, (_, index) => {
          const hasCaret = isFocused && index === value.length;
          return (
            <View
              key={index}
              style={[
                styles.box,
                outline.idle,
                hasCaret && outline.focused,
                isInvalid && outline.invalid,
              ]}>
              {hasCaret ? (
                <View style={styles.caret} />
              ) : (
                <Text variant="code">{value[index]}</Text>
              )}
            </View>
          );
        })}
      </View>
      <TextInput
        aria-label={label}
        value={value}
        onChangeText={handleChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCorrect={false}
        caretHidden
        submitBehavior="submit"
        style={[StyleSheet.absoluteFill, styles.invisibleInput]}
        {...keyboardProps[kind]}
        {...inputProps}
      />
    </Shake>
  );
}
