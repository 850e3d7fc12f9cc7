import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {interpolateColor, useAnimatedStyle} from 'react-native-reanimated';
import type {Grade} from '../../../../shared/api';
import {formatInterval} from '../../../../shared/format';
import {defineStyles, maxFontScales, useTheme} from '../../../../shared/theme';
import {Icon, RaisedPressable, Text} from '../../../../shared/ui';
import {useSelectionProgress} from './useSelectionProgress';

interface GradeButtonProps {
  grade: Grade;
  intervalDays: number;
  isSelected: boolean;
  onPress: () => void;
  style: StyleProp<ViewStyle>;
}

export function GradeButton({
  grade,
  intervalDays,
  isSelected,
  onPress,
  style,
}: GradeButtonProps): ReactElement {
  const {t} = useTranslation();
  const {colors, radii} = useTheme();
  const styles = useStyleSheet();
  const name = t(`question.grades.${grade}`);
  const interval = formatInterval(t, intervalDays);
  const progress = useSelectionProgress(isSelected);
  const fillStyle = useAnimatedStyle(() => ({
    backgroundColor: interpolateColor(
      progress.get(),
      [0, 1],
      [colors.surface, colors.primary],
    ),
  }));
  return (
    <RaisedPressable
      role="radio"
      aria-label={t('question.gradeLabel', {grade: name, interval})}
      aria-checked={isSelected}
      onPress={onPress}
      edgeColor={isSelected ? colors.primaryEdge : colors.translucentEdge}
      edgeHeight={3}
      radius={radii.control}
      style={style}
      faceStyle={[styles.face, fillStyle]}>
      <View style={styles.name}>
        {isSelected && <Icon name="check-bold" size={13} color="onPrimary" />}
        <Text variant="label" color={isSelected ? 'onPrimary' : 'text'}>
          {name}
        </Text>
      </View>
      <Text
        variant="caption"
        color={isSelected ? 'onPrimary' : 'textSecondary'}
        align="center"
        maxFontSizeMultiplier={maxFontScales.large}>
        {interval}
      </Text>
    </RaisedPressable>
  );
}

const useStyleSheet = defineStyles(({isCompact, sizes, spacing}) => ({
  face: {
    minHeight: isCompact ? sizes.touchTarget : 50,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xxs,
  },
  name: {flexDirection: 'row', alignItems: 'center', gap: spacing.xxs},
}));
