import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import type {Category, Tier} from '../../../../shared/api';
import {
  categoryPalettes,
  createGradient,
  mixColors,
  tierPalettes,
  useTheme,
} from '../../../../shared/theme';
import {LinearFill} from '../../../../shared/ui';

interface TierFrameProps extends ViewProps {
  category: Category;
  tier: Tier;
  frameWidth: number;
  radius: number;
}

/** A card's metallic border around a face in the category's `dark` color. */
export function TierFrame({
  category,
  tier,
  frameWidth,
  radius,
  style,
  children,
  ...viewProps
}: TierFrameProps): ReactElement {
  const {colors, gradients} = useTheme();
  const {base, light, fill} = tierPalettes[tier];
  const gradient =
    tier === 'legendary'
      ? gradients.goldFrame
      : createGradient(
          [mixColors(light, colors.white, 0.4), fill, light, base],
          [0, 0.3, 0.55, 1],
        );
  return (
    <View
      style={[{padding: frameWidth, borderRadius: radius}, style]}
      {...viewProps}>
      <LinearFill
        gradient={gradient}
        angle={155}
        style={[styles.clip, {borderRadius: radius}]}
      />
      <View
        style={[
          styles.face,
          styles.clip,
          {
            borderRadius: radius - frameWidth,
            backgroundColor: categoryPalettes[category].dark,
          },
        ]}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  face: {flex: 1},
  clip: {overflow: 'hidden'},
});
