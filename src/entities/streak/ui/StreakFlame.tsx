import type {ReactElement} from 'react';

import {Icon, Sprite} from '../../../shared/ui';

interface StreakFlameProps {
  isLit: boolean;
  size: number;
  isOnStage?: boolean;
}

export function StreakFlame({
  isLit,
  size,
  isOnStage = false,
}: StreakFlameProps): ReactElement {
  return isLit ? (
    <Sprite name="fire" size={size} />
  ) : (
    <Icon
      name="fire"
      size={size}
      color={isOnStage ? 'onStageSecondary' : 'borderStrong'}
    />
  );
}
