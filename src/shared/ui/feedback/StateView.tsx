import type {ReactElement, ReactNode} from 'react';
import {ScrollView, View, type StyleProp, type ViewStyle} from 'react-native';
import {defineStyles} from '../../theme';
import {Headline} from '../content/Headline';

export interface StateViewProps {
  /** Usually an Illustration. */
  illustration?: ReactNode;
  title: string;
  message?: string;
  /** Buttons, pinned below the scrolling content. */
  actions?: ReactNode;
  style?: StyleProp<ViewStyle>;
  /** Shown below the message. */
  children?: ReactNode;
}

/** An empty or failed state that fills its parent and says what to do next. */
export function StateView({
  illustration,
  title,
  message,
  actions,
  style,
  children,
}: StateViewProps): ReactElement {
  const styles = useStyleSheet();
  return (
    <View style={[styles.container, style]}>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}>
        {illustration}
        <Headline title={title} message={message} />
        {children}
      </ScrollView>
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </View>
  );
}

const useStyleSheet = defineStyles(({isCompact, spacing}) => {
  const padding = isCompact ? spacing.md : spacing.xl;
  return {
    container: {flexGrow: 1, flexShrink: 1},
    content: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: padding,
      padding,
    },
    actions: {
      gap: isCompact ? spacing.sm : spacing.md,
      paddingHorizontal: padding,
      paddingBottom: padding,
    },
  };
});
