import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Circle} from 'react-native-svg';

import {categories} from '../../../entities/rating';
import type {Category} from '../../../shared/api';
import {categoryPalettes, fixedColors} from '../../../shared/theme';
import {SvgCanvas} from '../../../shared/ui';
import {useStyleSheet} from '../styles';

const RADIUS = 44;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const SEGMENT_GAP = 2.4;
const SEGMENT_LENGTH = CIRCUMFERENCE / categories.length - SEGMENT_GAP;

interface CoverageRingProps {
  coveredCategories: Category[];
  children?: ReactNode;
}

/** One segment per category, clockwise from the top. A covered one has its color. */
export function CoverageRing({
  coveredCategories,
  children,
}: CoverageRingProps): ReactElement {
  const styles = useStyleSheet();
  return (
    <View style={styles.ring}>
      <SvgCanvas viewBox="-50 -50 100 100" style={StyleSheet.absoluteFill}>
        {categories.map((category, index) => {
          const isCovered = coveredCategories.includes(category);
          return (
            <Circle
              key={category}
              r={RADIUS}
              fill="none"
              stroke={
                isCovered
                  ? categoryPalettes[category].light
                  : fixedColors.stageTrack
              }
              strokeWidth={isCovered ? 11 : 5}
              strokeDasharray={[SEGMENT_LENGTH, CIRCUMFERENCE]}
              transform={`rotate(${(360 * index) / categories.length - 90})`}
            />
          );
        })}
      </SvgCanvas>
      {children}
    </View>
  );
}
