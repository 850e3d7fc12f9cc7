import type {ReactElement} from 'react';

import {Screen} from '../../shared/ui';

export function ProfileScreen(): ReactElement {
  return <Screen />;
}
