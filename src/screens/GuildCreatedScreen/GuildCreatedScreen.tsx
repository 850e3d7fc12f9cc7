import type {ReactElement} from 'react';

import {Screen} from '../../shared/ui';

export function GuildCreatedScreen(): ReactElement {
  return <Screen />;
}
