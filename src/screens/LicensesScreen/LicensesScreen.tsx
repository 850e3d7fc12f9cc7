import type {ReactElement} from 'react';

import {Screen} from '../../shared/ui';

export function LicensesScreen(): ReactElement {
  return <Screen />;
}
