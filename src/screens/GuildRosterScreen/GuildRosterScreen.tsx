import type {ReactElement} from 'react';

import {Screen} from '../../shared/ui';

export function GuildRosterScreen(): ReactElement {
  return <Screen />;
}
