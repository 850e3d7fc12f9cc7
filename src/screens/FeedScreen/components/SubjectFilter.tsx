import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {categoryIcons, CategoryPickerSheet} from '../../../entities/rating';
import type {Category} from '../../../shared/api';
import {useOpenFeed} from '../../../shared/navigation';
import {
  categoryPalettes,
  defineStyles,
  maxFontScales,
} from '../../../shared/theme';
import {Icon, Text, Touchable} from '../../../shared/ui';

/** A chip that opens the subject picker. An active filter takes its subject's color. */
export function SubjectFilter({
  category,
}: {
  category: Category | undefined;
}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyleSheet();
  const openFeed = useOpenFeed();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const subject = t(category ? `categories.${category}` : 'feed.subject.all');

  return (
    <View style={styles.filter}>
      <View
        style={[
          styles.background,
          category && {backgroundColor: categoryPalettes[category].base},
        ]}
      />
      <Touchable
        aria-label={t('feed.subject.current', {subject})}
        accessibilityHint={t('feed.subject.choose')}
        onPress={() => setIsPickerVisible(true)}
        style={[styles.subject, category && styles.beforeClear]}>
        <Icon
          name={category ? categoryIcons[category] : 'tune-variant'}
          size={16}
          color={category ? 'white' : 'primaryText'}
        />
        <Text
          variant="label"
          color={category ? 'white' : 'text'}
          numberOfLines={1}
          maxFontSizeMultiplier={maxFontScales.large}
          style={styles.name}>
          {subject}
        </Text>
      </Touchable>
      {category && (
        <Touchable
          aria-label={t('feed.subject.clear')}
          onPress={() => openFeed()}
          style={styles.clear}>
          <Icon name="close-circle" size={20} color="white" />
        </Touchable>
      )}
      <CategoryPickerSheet
        isVisible={isPickerVisible}
        title={t('feed.subject.pickerTitle')}
        selectedCategory={category ?? null}
        onSelect={selectedCategory => {
          setIsPickerVisible(false);
          openFeed(selectedCategory);
        }}
        onDismiss={() => setIsPickerVisible(false)}
      />
    </View>
  );
}

const useStyleSheet = defineStyles(
  ({colors, radii, shadows, sizes, spacing}) => ({
    filter: {flexShrink: 1, flexDirection: 'row', minHeight: sizes.touchTarget},
    // The chip is shorter than its touch targets.
    background: {
      position: 'absolute',
      top: 7,
      bottom: 7,
      left: 0,
      right: 0,
      borderRadius: radii.pill,
      backgroundColor: colors.surface,
      boxShadow: shadows.card,
    },
    subject: {
      flexShrink: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      paddingLeft: 10,
      paddingRight: spacing.md,
    },
    beforeClear: {paddingRight: 0, marginRight: -spacing.md},
    name: {flexShrink: 1, fontSize: 13},
    clear: {
      width: sizes.touchTarget,
      alignItems: 'flex-end',
      justifyContent: 'center',
      paddingRight: 5,
    },
  }),
);
