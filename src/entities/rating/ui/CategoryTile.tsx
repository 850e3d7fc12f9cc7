import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Category} from '../../../shared/api';
import {
  categoryPalettes,
  createGradient,
  mixColors,
  useTheme,
  withOpacity,
} from '../../../shared/theme';
import {Icon, LinearFill} from '../../../shared/ui';
import {categoryIcons} from '../model/categories';

interface CategoryTileProps {
  category: Category;
  size?: number;
  isUnrated?: boolean;
}

export function CategoryTile({
  category,
  size = 40,
  isUnrated = false,
}: CategoryTileProps): ReactElement {
  const {colors, textShade} = useTheme();
  const palette = categoryPalettes[category];
  const gradient = createGradient(
    [mixColors(palette.base, palette.light, 0.35), palette.base],
    [0, 0.7],
  );
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size * 0.3,
          backgroundColor: withOpacity(palette[textShade], 0.12),
        },
      ]}>
      {!isUnrated && <LinearFill gradient={gradient} angle={160} />}
      <Icon
        name={categoryIcons[category]}
        size={Math.round(size * 0.58)}
        tint={isUnrated ? palette[textShade] : colors.white}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {alignItems: 'center', justifyContent: 'center', overflow: 'hidden'},
});
