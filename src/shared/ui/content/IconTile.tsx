import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {tones, useTheme, type Tone} from '../../theme';
import {Icon, type IconName} from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({
  icon,
  tone = 'neutral',
  size = 36,
}: IconTileProps): ReactElement {
  const {colors} = useTheme();
  const {foreground, background} = tones[tone];
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size * 0.31,
          backgroundColor: colors[background],
        },
      ]}>
      <Icon name={icon} size={Math.round(size * 0.57)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {alignItems: 'center', justifyContent: 'center'},
});
