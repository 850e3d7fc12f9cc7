import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {G, Rect} from 'react-native-svg';
import {tierPalettes, useTheme} from '../../../shared/theme';
import {SvgCanvas} from '../../../shared/ui';
import {getTierFillRatio, getTierForRating, tiers} from '../model/tiers';

const WIDTH = 96;
const HEIGHT = 7;
const SEGMENT_WIDTH = 17;
const SEGMENT_STRIDE = 19;

/** Five slanted segments, one per tier. Drawn in SVG: Android views cannot skew. */
export function StatMeter({rating}: {rating: number | null}): ReactElement {
  const {colors} = useTheme();
  const {fill} = tierPalettes[getTierForRating(rating ?? 0)];
  return (
    <SvgCanvas viewBox={`0 0 ${WIDTH} ${HEIGHT}`} style={styles.meter}>
      {tiers.map((tier, index) => {
        const filledWidth = SEGMENT_WIDTH * getTierFillRatio(tier, rating ?? 0);
        return (
          <G
            key={tier}
            transform={`translate(${2.5 + index * SEGMENT_STRIDE} 0) skewX(-18)`}>
            <Rect
              width={SEGMENT_WIDTH}
              height={HEIGHT}
              rx={2}
              fill={colors.border}
            />
            {filledWidth > 0 && (
              <Rect width={filledWidth} height={HEIGHT} rx={2} fill={fill} />
            )}
          </G>
        );
      })}
    </SvgCanvas>
  );
}

const styles = StyleSheet.create({
  meter: {width: WIDTH, height: HEIGHT},
});
