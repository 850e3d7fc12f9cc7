import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {G, Rect} from 'react-native-svg';

import {ANSWERS_PER_LEVEL} from '../../../entities/user';
import {fixedColors} from '../../../shared/theme';
import {SvgCanvas} from '../../../shared/ui';

const HEIGHT = 8;
const SEGMENT_WIDTH = 8.4;
const SEGMENT_STRIDE = 10.4;
/** How far the slant moves a segment's bottom edge to the left. */
const SLANT_OFFSET = 2;

/** One slanted segment per answer of a level. Drawn in SVG: Android views cannot skew. */
export function LevelMeter({answerCount}: {answerCount: number}): ReactElement {
  return (
    <SvgCanvas
      viewBox={`${-SLANT_OFFSET} 0 ${ANSWERS_PER_LEVEL * SEGMENT_STRIDE} ${HEIGHT}`}
      style={styles.meter}>
      <G transform="skewX(-18)">
        {Array.from({length: ANSWERS_PER_LEVEL}, (_, index) => (
          <Rect
            key={index}
            x={index * SEGMENT_STRIDE}
            width={SEGMENT_WIDTH}
            height={HEIGHT}
            rx={2}
            fill={
              index < answerCount
                ? fixedColors.stageAccent
                : fixedColors.stageTrack
            }
          />
        ))}
      </G>
    </SvgCanvas>
  );
}

const styles = StyleSheet.create({
  meter: {height: HEIGHT},
});
