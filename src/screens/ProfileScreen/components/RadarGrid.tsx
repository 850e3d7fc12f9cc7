import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Circle, G, Line} from 'react-native-svg';

import {categories} from '../../../entities/rating';
import {fixedColors, tierPalettes} from '../../../shared/theme';
import {SvgCanvas} from '../../../shared/ui';
import {
  getAxisPoint,
  MAX_RADIUS,
  RADAR_VIEW_BOX,
  type RadarRing,
} from '../model/radarGeometry';

const AXIS_START_RADIUS = 29;

export function RadarGrid({rings}: {rings: RadarRing[]}): ReactElement {
  return (
    <SvgCanvas viewBox={RADAR_VIEW_BOX} style={StyleSheet.absoluteFill}>
      <G fill={fixedColors.stageDark} fillOpacity={0.22}>
        <Circle r={MAX_RADIUS} />
        {rings.map(({tier, radius}) => (
          <Circle
            key={tier}
            r={radius}
            stroke={tierPalettes[tier].light}
            strokeOpacity={0.55}
            strokeDasharray={[2, 3]}
          />
        ))}
      </G>
      <G stroke={fixedColors.white} strokeOpacity={0.1}>
        {categories.map((category, index) => {
          const start = getAxisPoint(
            index,
            categories.length,
            AXIS_START_RADIUS,
          );
          const end = getAxisPoint(index, categories.length, MAX_RADIUS);
          return (
            <Line
              key={category}
              x1={start.x}
              y1={start.y}
              x2={end.x}
              y2={end.y}
            />
          );
        })}
      </G>
    </SvgCanvas>
  );
}
