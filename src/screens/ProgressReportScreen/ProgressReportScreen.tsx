import type {ReactElement} from 'react';

import {Screen} from '../../shared/ui';

export function ProgressReportScreen(): ReactElement {
  return <Screen />;
}
