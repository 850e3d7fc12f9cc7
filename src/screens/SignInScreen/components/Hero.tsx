import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Path} from 'react-native-svg';
import {useTheme} from '../../../shared/theme';
import {RadialFill, SvgCanvas} from '../../../shared/ui';
import {useStyleSheet} from '../styles';
import {CardFan} from './CardFan';

export function Hero(): ReactElement {
  const {colors, gradients} = useTheme();
  const styles = useStyleSheet();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.hero, {paddingTop: insets.top}]}>
      <RadialFill
        gradient={gradients.signIn}
        centerY={0.52}
        radiusX={1.1}
        radiusY={0.8}
      />
      <CardFan />
      <SvgCanvas viewBox="0 0 390 44" style={styles.curve}>
        <Path d="M0 44V42Q195 -38 390 42V44Z" fill={colors.surface} />
      </SvgCanvas>
    </View>
  );
}
