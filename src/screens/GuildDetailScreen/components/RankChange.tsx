import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Path} from 'react-native-svg';

import {maxFontScales, useTheme} from '../../../shared/theme';
import {SvgCanvas, Text} from '../../../shared/ui';

interface RankChangeProps {
  /** Ranks gained. Zero or absent shows a dash. */
  rankChange: number | undefined;
  isOnStage?: boolean;
}

const arrows = {
  up: {path: 'M0 7L4.5 1L9 7Z', color: 'success', stageColor: 'stageSuccess'},
  down: {path: 'M0 1L4.5 7L9 1Z', color: 'danger', stageColor: 'stageDanger'},
} as const;

const textProps = {
  variant: 'caption',
  font: 'bold',
  maxFontSizeMultiplier: maxFontScales.large,
} as const;

export function RankChange({
  rankChange,
  isOnStage = false,
}: RankChangeProps): ReactElement {
  const {colors} = useTheme();
  if (!rankChange) {
    return (
      <Text color="textSecondary" {...textProps}>
        –
      </Text>
    );
  }
  const {path, color, stageColor} = rankChange > 0 ? arrows.up : arrows.down;
  return (
    <View style={styles.change}>
      <SvgCanvas viewBox="0 0 9 8" style={styles.arrow}>
        <Path d={path} fill={colors[isOnStage ? stageColor : color]} />
      </SvgCanvas>
      <Text color={isOnStage ? 'onStage' : color} isTabular {...textProps}>
        {Math.abs(rankChange)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  change: {flexDirection: 'row', alignItems: 'center', gap: 2},
  arrow: {width: 9, height: 8},
});
