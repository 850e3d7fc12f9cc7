import type {ReactElement} from 'react';

import {Screen} from '../../shared/ui';

export function SignInScreen(): ReactElement {
  return <Screen />;
}
