import type {ReactElement} from 'react';

import {Screen} from '../../shared/ui';

export function FeedScreen(): ReactElement {
  return <Screen />;
}
