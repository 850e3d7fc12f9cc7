import type {ReactElement} from 'react';

import {Screen} from '../../shared/ui';

export function TierPromotionScreen(): ReactElement {
  return <Screen />;
}
