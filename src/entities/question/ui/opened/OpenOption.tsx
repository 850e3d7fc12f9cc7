import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {motion, spacing, useTheme} from '../../../../shared/theme';
import {RaisedPressable, Text} from '../../../../shared/ui';
import {OptionMarker} from './OptionMarker';
import {useOptionStyles} from './optionStyles';

interface OpenOptionProps {
  text: string;
  position: number;
  isChosen: boolean;
  isDense: boolean;
  isEnabled: boolean;
  onPress: () => void;
  testID: string;
}

const selectTiming = {duration: motion.durations.select};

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
  const borderColor = isChosen ? colors.primary : colors.border;
  const backgroundColor = isChosen ? colors.primarySoft : colors.surface;
  const colorStyle = useAnimatedStyle(() => ({
    borderColor: withTiming(borderColor, selectTiming),
    backgroundColor: withTiming(backgroundColor, selectTiming),
  }));
  return (
    <RaisedPressable
      aria-label={text}
      aria-selected={isChosen}
      disabled={!isEnabled}
      onPress={onPress}
      testID={testID}
      edgeColor={borderColor}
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
