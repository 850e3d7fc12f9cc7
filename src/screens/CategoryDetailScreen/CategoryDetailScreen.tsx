import type {ReactElement} from 'react';

import {Screen} from '../../shared/ui';

export function CategoryDetailScreen(): ReactElement {
  return <Screen />;
}
