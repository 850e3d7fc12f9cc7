import type {ReactElement} from 'react';

import {Screen} from '../../shared/ui';

export function EmailScreen(): ReactElement {
  return <Screen />;
}
