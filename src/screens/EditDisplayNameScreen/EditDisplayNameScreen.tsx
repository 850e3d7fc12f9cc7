import type {ReactElement} from 'react';

import {Screen} from '../../shared/ui';

export function EditDisplayNameScreen(): ReactElement {
  return <Screen />;
}
