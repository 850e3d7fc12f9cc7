import type {PathProps} from 'react-native-svg';

import {useTheme} from '../../../shared/theme';

export const lineNames = ['rating', 'firstAttemptRating'] as const;

const lineProps = {
  fill: 'none',
  strokeLinejoin: 'round',
  strokeLinecap: 'round',
} as const;

/** The two lines differ in dash pattern as well as color. */
export function useLineStrokes(): Record<
  (typeof lineNames)[number],
  PathProps
> {
  const {colors} = useTheme();
  return {
    rating: {...lineProps, stroke: colors.primaryText, strokeWidth: 2.5},
    firstAttemptRating: {
      ...lineProps,
      stroke: colors.accent,
      strokeWidth: 1.75,
      strokeDasharray: [3, 3.5],
    },
  };
}
