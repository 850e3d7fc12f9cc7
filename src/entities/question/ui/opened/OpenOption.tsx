import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {interpolateColor, useAnimatedStyle} from 'react-native-reanimated';
import {spacing, useTheme} from '../../../../shared/theme';
import {RaisedPressable, Text} from '../../../../shared/ui';
import {OptionMarker} from './OptionMarker';
import {useOptionStyles} from './optionStyles';
import {useSelectionProgress} from './useSelectionProgress';

interface OpenOptionProps {
  text: string;
  position: number;
  isChosen: boolean;
  isDense: boolean;
  isEnabled: boolean;
  onPress: () => void;
  testID: string;
}

export function OpenOption({
  text,
  position,
  isChosen,
  isDense,
  isEnabled,
  onPress,
  testID,
}: OpenOptionProps): ReactElement {
  const {colors, radii} = useTheme();
  const optionStyles = useOptionStyles();
  const progress = useSelectionProgress(isChosen);
  const colorStyle = useAnimatedStyle(() => ({
    borderColor: interpolateColor(
      progress.get(),
      [0, 1],
      [colors.border, colors.primary],
    ),
    backgroundColor: interpolateColor(
      progress.get(),
      [0, 1],
      [colors.surface, colors.primarySoft],
    ),
  }));
  return (
    <RaisedPressable
      aria-label={text}
      aria-selected={isChosen}
      disabled={!isEnabled}
      onPress={onPress}
      testID={testID}
      edgeColor={isChosen ? colors.primary : colors.border}
      edgeHeight={3}
      radius={radii.button}
      faceStyle={[
        optionStyles.row,
        optionStyles.none,
        isDense ? styles.denseFace : styles.face,
        colorStyle,
      ]}>
      <OptionMarker
        position={position}
        tone={isChosen ? 'primarySolid' : 'primary'}
        size={30}
      />
      <Text
        variant="button"
        style={[optionStyles.text, isDense && optionStyles.denseText]}>
        {text}
      </Text>
    </RaisedPressable>
  );
}

const styles = StyleSheet.create({
  face: {minHeight: 54, paddingLeft: spacing.md},
  denseFace: {minHeight: 48, paddingLeft: spacing.md},
});
