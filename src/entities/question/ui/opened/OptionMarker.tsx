import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {tones, useTheme, type Tone} from '../../../../shared/theme';
import {Icon, Text, type IconName} from '../../../../shared/ui';

interface OptionMarkerProps {
  /** The display position, which selects the letter. */
  position: number;
  /** Replaces the letter. */
  icon?: IconName;
  tone: Tone;
  size: number;
}

export function OptionMarker({
  position,
  icon,
  tone,
  size,
}: OptionMarkerProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {foreground, background} = tones[tone];
  return (
    <View
      aria-hidden
      style={[
        styles.marker,
        {
          width: size,
          height: size,
          borderRadius: size / 3,
          backgroundColor: colors[background],
        },
      ]}>
      {icon ? (
        <Icon name={icon} size={16} color={foreground} />
      ) : (
        <Text variant="label" color={foreground} allowFontScaling={false}>
          {t('question.optionLetters').charAt(position)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {alignItems: 'center', justifyContent: 'center'},
});
