import type {ReactElement} from 'react';
import {
  Image,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {getInitial} from '../../format';
import {createGradient, getPaletteForId, mixColors, radii} from '../../theme';
import {Text} from '../content/Text';
import {LinearFill} from '../graphics/LinearFill';

export interface AvatarProps {
  /** The user's id, which selects the color. */
  id: string;
  name: string;
  size: number;
  /** The initial stays visible until the image has loaded. */
  imageUri?: string | null;
  style?: StyleProp<ViewStyle>;
}

export function Avatar({
  id,
  name,
  size,
  imageUri,
  style,
}: AvatarProps): ReactElement {
  const {base, light} = getPaletteForId(id);
  const gradient = createGradient(
    [mixColors(base, light, 0.5), base],
    [0, 0.65],
  );
  return (
    <View
      aria-hidden
      style={[styles.avatar, {width: size, height: size}, style]}>
      <View style={styles.clip}>
        <LinearFill gradient={gradient} angle={160} />
        <Text
          allowFontScaling={false}
          font="displayExtraBold"
          color="white"
          style={{fontSize: size * 0.44, lineHeight: size * 0.6}}>
          {getInitial(name)}
        </Text>
        {imageUri ? (
          <Image source={{uri: imageUri}} style={StyleSheet.absoluteFill} />
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {borderRadius: radii.pill},
  clip: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
});
