import type {ReactElement} from 'react';

import {Screen} from '../../shared/ui';

export function CreateGuildScreen(): ReactElement {
  return <Screen />;
}
