import type {ReactElement} from 'react';
import {Image, type ImageStyle, type StyleProp} from 'react-native';
import {sprites, type SpriteName} from '../../../../assets/sprites';

interface SpriteProps {
  name: SpriteName;
  size: number;
  /** Clockwise, in degrees. */
  rotation?: number;
  style?: StyleProp<ImageStyle>;
}

export function Sprite({
  name,
  size,
  rotation = 0,
  style,
}: SpriteProps): ReactElement {
  return (
    <Image
      aria-hidden
      source={sprites[name]}
      resizeMode="contain"
      style={[
        {width: size, height: size, transform: [{rotate: `${rotation}deg`}]},
        style,
      ]}
    />
  );
}
