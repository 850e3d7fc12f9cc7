import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type ViewStyle} from 'react-native';

import {categories, categoryIcons, TierEmblem} from '../../../entities/rating';
import type {CategoryRating} from '../../../shared/api';
import {categoryPalettes, defineStyles, useTheme} from '../../../shared/theme';
import {Icon} from '../../../shared/ui';
import {
  computeRadarGeometry,
  getAxisPoint,
  RADAR_SIZE,
} from '../model/radarGeometry';
import {BlankRadarPrompt} from './BlankRadarPrompt';
import {RadarGrid} from './RadarGrid';
import {RadarPolygon} from './RadarPolygon';

const COMPACT_SIZE = 264;
const ICON_RADIUS = 135;

/** `ratings` is undefined while loading, which shows the empty grid. */
export function Radar({
  ratings,
}: {
  ratings: CategoryRating[] | undefined;
}): ReactElement {
  const {t} = useTranslation();
  const {colors, isCompact} = useTheme();
  const styles = useStyleSheet();
  const size = isCompact ? COMPACT_SIZE : RADAR_SIZE;
  const {vertices, rings, emblemAxisIndex} = computeRadarGeometry(
    categories.map((_, index) => ratings?.[index]?.rating ?? null),
  );
  const hasRating = vertices.some(vertex => vertex.isRated);

  /** Moves a view from the radar's center to a point on an axis. */
  function getAxisStyle(axisIndex: number, radius: number): ViewStyle {
    const {x, y} = getAxisPoint(
      axisIndex,
      categories.length,
      (radius * size) / RADAR_SIZE,
    );
    return {
      position: 'absolute',
      transform: [{translateX: x}, {translateY: y}],
    };
  }

  return (
    <View
      accessible={hasRating}
      aria-label={hasRating ? t('profile.radarLabel') : undefined}
      style={[styles.radar, {width: size, height: size}]}>
      <RadarGrid rings={rings} />
      {hasRating && <RadarPolygon vertices={vertices} />}
      {hasRating &&
        rings.map(({tier, radius}) => (
          <TierEmblem
            key={tier}
            tier={tier}
            size={16}
            style={getAxisStyle(emblemAxisIndex, radius)}
          />
        ))}
      {categories.map((category, index) => {
        const {light, dark} = categoryPalettes[category];
        const isRated = vertices[index]?.isRated;
        return (
          <View
            key={category}
            style={[
              styles.icon,
              getAxisStyle(index, ICON_RADIUS),
              {backgroundColor: isRated ? light : colors.stagePanel},
            ]}>
            <Icon
              name={categoryIcons[category]}
              size={isCompact ? 15 : 17}
              tint={isRated ? dark : light}
            />
          </View>
        );
      })}
      {ratings && !hasRating && <BlankRadarPrompt />}
    </View>
  );
}

const useStyleSheet = defineStyles(({isCompact, radii, spacing}) => ({
  radar: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: -spacing.xs,
  },
  icon: {
    width: isCompact ? 24 : 27,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
}));
