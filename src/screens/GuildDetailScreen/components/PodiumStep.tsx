import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {Path} from 'react-native-svg';

import {
  createFade,
  createGradient,
  defineStyles,
  fixedColors,
  maxFontScales,
  mixColors,
  podiumColors,
  useIsCompact,
} from '../../../shared/theme';
import {LinearFill, SvgCanvas, Text} from '../../../shared/ui';
import type {PodiumRank} from '../model/podium';
import {CARD_OVERLAP} from '../styles';

interface PodiumStepProps {
  rank: PodiumRank;
  isVacant?: boolean;
  /** Shown below the rank. */
  children?: ReactNode;
}

const regularSteps = {
  1: {minHeight: 134, variant: 'displayLarge'},
  2: {minHeight: 108, variant: 'title'},
  3: {minHeight: 92, variant: 'title'},
} as const;

const compactSteps = {
  1: {minHeight: 104, variant: 'display'},
  2: {minHeight: 90, variant: 'heading'},
  3: {minHeight: 80, variant: 'heading'},
} as const;

const vacantGradient = createFade(fixedColors.white, [0.16, 0.06]);

export function PodiumStep({
  rank,
  isVacant = false,
  children,
}: PodiumStepProps): ReactElement {
  const styles = useStyleSheet();
  const {minHeight, variant} = (useIsCompact() ? compactSteps : regularSteps)[
    rank
  ];
  const {top, bottom} = podiumColors[rank];
  return (
    <View style={styles.step}>
      <SvgCanvas viewBox="0 0 108 10" style={styles.topFace}>
        <Path
          d="M10 0H98L108 10H0Z"
          fill={
            isVacant
              ? fixedColors.white
              : mixColors(top, fixedColors.white, 0.6)
          }
          fillOpacity={isVacant ? 0.26 : 1}
        />
      </SvgCanvas>
      <View style={[styles.frontFace, {minHeight}]}>
        <LinearFill
          gradient={isVacant ? vacantGradient : createGradient([top, bottom])}
        />
        <Text
          variant={variant}
          font="displayExtraBold"
          color={isVacant ? 'onStageSecondary' : 'onBright'}
          maxFontSizeMultiplier={maxFontScales.large}>
          {rank}
        </Text>
        {children}
      </View>
    </View>
  );
}

const useStyleSheet = defineStyles(({isCompact, spacing}) => ({
  step: {alignSelf: 'stretch'},
  topFace: {height: isCompact ? 8 : 10},
  frontFace: {
    alignItems: 'center',
    paddingTop: isCompact ? spacing.xxs : 6,
    paddingBottom: CARD_OVERLAP + spacing.xs,
  },
}));
