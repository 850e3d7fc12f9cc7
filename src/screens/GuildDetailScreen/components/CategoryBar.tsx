import {
  type ComponentRef,
  type ReactElement,
  useEffect,
  useRef,
  useState,
} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';

import {categories, CategoryPickerSheet} from '../../../entities/rating';
import type {Category} from '../../../shared/api';
import {defineStyles} from '../../../shared/theme';
import {IconButton} from '../../../shared/ui';
import {CategoryChip} from './CategoryChip';

interface CategoryBarProps {
  selectedCategory: Category;
  onSelect: (category: Category) => void;
}

/** The picker's button, and a row of chips that scrolls to the selected one. */
export function CategoryBar({
  selectedCategory,
  onSelect,
}: CategoryBarProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyleSheet();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const [chipOffsets, setChipOffsets] = useState<
    Partial<Record<Category, number>>
  >({});
  const selectedOffset = chipOffsets[selectedCategory];

  useEffect(() => {
    if (selectedOffset !== undefined) {
      scrollViewRef.current?.scrollTo({
        x: selectedOffset,
        animated: !isMotionReduced,
      });
    }
  }, [isMotionReduced, selectedOffset]);

  function selectFromPicker(category: Category): void {
    setIsPickerVisible(false);
    onSelect(category);
  }

  return (
    <View style={styles.bar}>
      <IconButton
        icon="view-grid"
        label={t('guilds.leaderboard.openPicker')}
        onPress={() => setIsPickerVisible(true)}
        isOnStage
      />
      <ScrollView
        ref={scrollViewRef}
        role="tablist"
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}>
        {categories.map(category => (
          <CategoryChip
            key={category}
            category={category}
            isSelected={category === selectedCategory}
            onPress={() => onSelect(category)}
            onLayout={({nativeEvent: {layout}}) =>
              setChipOffsets(offsets => ({...offsets, [category]: layout.x}))
            }
          />
        ))}
      </ScrollView>
      <CategoryPickerSheet
        isVisible={isPickerVisible}
        title={t('guilds.leaderboard.pickerTitle')}
        selectedCategory={selectedCategory}
        onSelect={selectFromPicker}
        onDismiss={() => setIsPickerVisible(false)}
      />
    </View>
  );
}

const useStyleSheet = defineStyles(({gutter, isCompact, spacing}) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: gutter,
    paddingVertical: isCompact ? spacing.xs : spacing.sm,
  },
  chips: {gap: spacing.sm, paddingRight: gutter},
}));
