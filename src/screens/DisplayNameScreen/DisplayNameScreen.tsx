import type {ReactElement} from 'react';

import {Screen} from '../../shared/ui';

export function DisplayNameScreen(): ReactElement {
  return <Screen />;
}
