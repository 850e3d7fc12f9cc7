import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {defineStyles, useTheme} from '../../../../shared/theme';
import {
  Disc,
  Entrance,
  Sprite,
  Text,
  type SpriteName,
} from '../../../../shared/ui';
import type {CardLayout} from './useCardLayout';

interface UnratedPanelProps {
  sprite: SpriteName;
  chip?: ReactNode;
  title: string;
  message: string;
  footer?: ReactNode;
  layout: CardLayout;
  isAnimated: boolean;
}

/** Explains why an answer has no result: it is pending, or the server refused it. */
export function UnratedPanel({
  sprite,
  chip,
  title,
  message,
  footer,
  layout,
  isAnimated,
}: UnratedPanelProps): ReactElement {
  const {gradients} = useTheme();
  const styles = useStyleSheet();
  return (
    <View style={styles.panel}>
      <Entrance fromOffsetY={12} isAnimated={isAnimated} style={styles.content}>
        {!layout.isTextDense && (
          <Disc size={80} gradient={gradients.header}>
            <Sprite name={sprite} size={50} rotation={10} />
          </Disc>
        )}
        {chip}
        <View style={styles.texts}>
          <Text variant="subheading" align="center">
            {title}
          </Text>
          <Text variant="explanation" align="center">
            {message}
          </Text>
        </View>
      </Entrance>
      {footer}
    </View>
  );
}

const useStyleSheet = defineStyles(({colors, gutter, spacing}) => ({
  panel: {
    flexGrow: 1,
    gap: spacing.sm,
    padding: gutter,
    backgroundColor: colors.warningSoft,
  },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
  },
  texts: {alignSelf: 'stretch', gap: spacing.xs},
}));
