import type {ReactElement} from 'react';

import {Screen} from '../../shared/ui';

export function JoinGuildScreen(): ReactElement {
  return <Screen />;
}
