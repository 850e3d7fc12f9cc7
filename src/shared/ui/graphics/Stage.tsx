import type {ReactElement} from 'react';
import {View, type ViewProps} from 'react-native';
import {defineStyles, useTheme} from '../../theme';
import {RadialFill} from './RadialFill';

interface StageProps extends ViewProps {
  /** The brightest point, as a fraction of the height. */
  centerY?: number;
}

/** A view with the header gradient. Its text uses the `onStage` colors. */
export function Stage({
  centerY = 0.3,
  style,
  children,
  ...viewProps
}: StageProps): ReactElement {
  const {gradients} = useTheme();
  const styles = useStyleSheet();
  return (
    <View style={[styles.stage, style]} {...viewProps}>
      <RadialFill
        gradient={gradients.header}
        centerY={centerY}
        radiusX={1.2}
        radiusY={0.8}
      />
      {children}
    </View>
  );
}

const useStyleSheet = defineStyles(({colors}) => ({
  stage: {overflow: 'hidden', backgroundColor: colors.stageDark},
}));
