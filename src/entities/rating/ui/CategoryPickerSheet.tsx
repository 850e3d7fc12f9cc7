import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import type {Category} from '../../../shared/api';
import {defineStyles, useIsCompact} from '../../../shared/theme';
import {BottomSheet, Icon, Text, Touchable} from '../../../shared/ui';
import {categories} from '../model/categories';
import {CategoryTile} from './CategoryTile';

interface CategoryPickerSheetProps {
  isVisible: boolean;
  title: string;
  selectedCategory: Category | null;
  /** The owner closes the sheet. */
  onSelect: (category: Category) => void;
  onDismiss: () => void;
  /** Pinned below the grid, such as an "All subjects" button. */
  footer?: ReactNode;
}

/** Below this width, in unscaled text points, the longest name needs a full row. */
const MIN_TWO_COLUMN_WIDTH = 320;

export function CategoryPickerSheet({
  selectedCategory,
  onSelect,
  ...sheetProps
}: CategoryPickerSheetProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyleSheet();
  const isCompact = useIsCompact();
  const {width, fontScale} = useWindowDimensions();
  const hasTwoColumns = width / fontScale >= MIN_TWO_COLUMN_WIDTH;
  return (
    <BottomSheet gutter="narrow" {...sheetProps}>
      <View role="radiogroup" style={styles.grid}>
        {categories.map(category => {
          const isSelected = category === selectedCategory;
          const name = t(`categories.${category}`);
          return (
            <Touchable
              key={category}
              role="radio"
              aria-label={name}
              aria-checked={isSelected}
              onPress={() => onSelect(category)}
              style={[
                styles.option,
                hasTwoColumns && styles.halfWidth,
                isSelected && styles.selected,
              ]}>
              <CategoryTile category={category} size={isCompact ? 28 : 34} />
              <Text
                variant={isCompact ? 'caption' : 'label'}
                font="semiBold"
                style={styles.name}>
                {name}
              </Text>
              {isSelected && (
                <Icon
                  name="check-bold"
                  size={isCompact ? 14 : 18}
                  color="primaryText"
                />
              )}
            </Touchable>
          );
        })}
      </View>
    </BottomSheet>
  );
}

const useStyleSheet = defineStyles(({colors, isCompact, radii, spacing}) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 6,
    paddingHorizontal: spacing.xs,
  },
  option: {
    flexGrow: 1,
    flexBasis: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: isCompact ? 48 : 50,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.background,
  },
  halfWidth: {flexBasis: '40%'},
  selected: {
    backgroundColor: colors.primarySoft,
    boxShadow: `0 0 0 2px ${colors.primary}`,
  },
  name: {flex: 1, marginLeft: spacing.sm},
}));
