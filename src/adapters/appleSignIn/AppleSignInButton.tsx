import {AppleButton} from '@invertase/react-native-apple-authentication';
import type {ReactElement} from 'react';
import type {AppleButtonProps} from '../../shared/services';
import {defineStyles, useTheme} from '../../shared/theme';

export function AppleSignInButton({onPress}: AppleButtonProps): ReactElement {
  const {isDark, radii} = useTheme();
  const styles = useStyleSheet();
  return (
    <AppleButton
      buttonType={AppleButton.Type.SIGN_IN}
      buttonStyle={isDark ? AppleButton.Style.WHITE : AppleButton.Style.BLACK}
      cornerRadius={radii.button}
      style={styles.button}
      onPress={() => onPress()}
    />
  );
}

const useStyleSheet = defineStyles(({sizes}) => ({
  button: {width: '100%', height: sizes.field},
}));
