import type {ReactElement} from 'react';

import {Screen} from '../../shared/ui';

export function SideMenuScreen(): ReactElement {
  return <Screen />;
}
