import type {ReactElement} from 'react';

import {Screen} from '../../shared/ui';

export function MembershipScreen(): ReactElement {
  return <Screen />;
}
