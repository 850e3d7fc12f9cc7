import type {ReactElement} from 'react';

import type {
  AppleButtonProps,
  AppleCredential,
  AppleSignIn,
} from '../../src/shared/services';
import {defineStyles, useTheme} from '../../src/shared/theme';
import {Icon, Text, Touchable} from '../../src/shared/ui';

export class FakeAppleSignIn implements AppleSignIn {
  readonly Button = FakeAppleButton;
  outcome: 'succeed' | 'cancel' | 'fail' = 'succeed';
  private readonly issueCredential: () => Promise<AppleCredential>;

  constructor(issueCredential: () => Promise<AppleCredential>) {
    this.issueCredential = issueCredential;
  }

  async requestCredential(): Promise<AppleCredential | null> {
    if (this.outcome === 'fail') {
      throw new Error('fake Apple sign-in has outcome=fail');
    }
    return this.outcome === 'cancel' ? null : this.issueCredential();
  }
}

function FakeAppleButton({onPress}: AppleButtonProps): ReactElement {
  const styles = useStyleSheet();
  const color = useTheme().isDark ? 'black' : 'white';
  return (
    <Touchable onPress={onPress} style={styles.button}>
      <Icon name="apple" size={22} color={color} />
      <Text variant="button" color={color}>
        Sign in with Apple
      </Text>
    </Touchable>
  );
}

const useStyleSheet = defineStyles(
  ({colors, isDark, radii, sizes, spacing}) => ({
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      minHeight: sizes.field,
      borderRadius: radii.button,
      backgroundColor: isDark ? colors.white : colors.black,
    },
  }),
);
