import type {ReactElement} from 'react';

import {Screen} from '../../shared/ui';

export function EmailCodeScreen(): ReactElement {
  return <Screen />;
}
