import type {ReactElement} from 'react';

import {Icon, Sprite} from '../../../shared/ui';

interface StreakFlameProps {
  isLit: boolean;
  size: number;
}

export function StreakFlame({isLit, size}: StreakFlameProps): ReactElement {
  return isLit ? (
    <Sprite name="fire" size={size} />
  ) : (
    <Icon name="fire" size={size} color="borderStrong" />
  );
}
