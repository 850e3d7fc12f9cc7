import type {ReactElement} from 'react';
import {View} from 'react-native';
import {defineStyles} from '../../theme';
import {Icon, type IconName} from '../content/Icon';
import {Touchable} from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** The accessibility label. */
  label: string;
  onPress: () => void;
  isOnStage?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  isOnStage = false,
}: IconButtonProps): ReactElement {
  const styles = useStyleSheet();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={styles.target}>
      <View
        style={[styles.face, isOnStage ? styles.onStage : styles.onBackground]}>
        <Icon name={icon} size={22} color={isOnStage ? 'onStage' : 'text'} />
      </View>
    </Touchable>
  );
}

const useStyleSheet = defineStyles(({colors, radii, shadows, sizes}) => {
  const targetInset = (sizes.touchTarget - sizes.iconButton) / 2;
  return {
    target: {padding: targetInset, margin: -targetInset},
    face: {
      width: sizes.iconButton,
      height: sizes.iconButton,
      borderRadius: radii.control,
      alignItems: 'center',
      justifyContent: 'center',
    },
    onBackground: {backgroundColor: colors.surface, boxShadow: shadows.card},
    onStage: {backgroundColor: colors.stageControl},
  };
});
