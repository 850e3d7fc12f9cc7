import type {ReactElement} from 'react';

import {Screen} from '../../shared/ui';

export function GuildDetailScreen(): ReactElement {
  return <Screen />;
}
