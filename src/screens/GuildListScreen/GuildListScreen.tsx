import type {ReactElement} from 'react';

import {Screen} from '../../shared/ui';

export function GuildListScreen(): ReactElement {
  return <Screen />;
}
