import type {ReactElement} from 'react';

import {Screen} from '../../shared/ui';

export function RenameGuildScreen(): ReactElement {
  return <Screen />;
}
