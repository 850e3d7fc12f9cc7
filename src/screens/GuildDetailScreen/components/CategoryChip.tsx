import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type ViewProps} from 'react-native';

import {categoryIcons} from '../../../entities/rating';
import type {Category} from '../../../shared/api';
import {
  categoryPalettes,
  defineStyles,
  maxFontScales,
} from '../../../shared/theme';
import {Icon, Text, Touchable} from '../../../shared/ui';

interface CategoryChipProps extends Pick<ViewProps, 'onLayout'> {
  category: Category;
  isSelected: boolean;
  onPress: () => void;
}

export function CategoryChip({
  category,
  isSelected,
  ...touchableProps
}: CategoryChipProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyleSheet();
  const {base, light} = categoryPalettes[category];
  const name = t(`categories.${category}`);
  return (
    <Touchable
      role="tab"
      aria-label={name}
      aria-selected={isSelected}
      style={styles.target}
      {...touchableProps}>
      <View style={[styles.face, isSelected && styles.selected]}>
        <Icon
          name={categoryIcons[category]}
          size={20}
          tint={isSelected ? base : light}
        />
        <Text
          variant="label"
          color={isSelected ? 'onBright' : 'onStage'}
          maxFontSizeMultiplier={maxFontScales.large}>
          {name}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyleSheet = defineStyles(({colors, radii, sizes}) => ({
  target: {justifyContent: 'center', minHeight: sizes.touchTarget},
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: sizes.iconButton,
    paddingLeft: 10,
    paddingRight: 14,
    borderRadius: radii.pill,
    backgroundColor: colors.stageControl,
  },
  selected: {backgroundColor: colors.white},
}));
