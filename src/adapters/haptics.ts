import {trigger} from 'react-native-haptic-feedback';
import type {HapticEffect, Haptics} from '../shared/services';

const FEEDBACK_TYPES = {
  selection: 'selection',
  lightImpact: 'impactLight',
  mediumImpact: 'impactMedium',
  heavyImpact: 'impactHeavy',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
} as const satisfies Record<HapticEffect, string>;

export const haptics: Haptics = {
  play: effect => trigger(FEEDBACK_TYPES[effect]),
};
