import type {ComponentType} from 'react';

export interface AppleCredential {
  identityToken: string;
  /** The raw nonce. `identityToken` carries its SHA-256. */
  nonce: string;
  authorizationCode?: string;
}

export interface AppleButtonProps {
  onPress: () => void;
}

export interface AppleSignIn {
  /** Apple's own button, sized like the app's buttons. */
  Button: ComponentType<AppleButtonProps>;
  /** Resolves null when the user cancels. */
  requestCredential(): Promise<AppleCredential | null>;
}
