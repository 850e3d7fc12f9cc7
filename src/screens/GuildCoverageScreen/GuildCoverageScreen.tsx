import type {ReactElement} from 'react';

import {Screen} from '../../shared/ui';

export function GuildCoverageScreen(): ReactElement {
  return <Screen />;
}
