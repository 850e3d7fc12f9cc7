import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useHasLargeText, useIsCompact} from '../../theme';
import {Text} from './Text';

interface HeadlineProps {
  title: string;
  message?: ReactNode;
}

/** The centered title and message of a form, a confirmation or an empty state. */
export function Headline({title, message}: HeadlineProps): ReactElement {
  const isCompact = useIsCompact();
  // With large text, a heading outgrows a title, whose scale has a lower limit.
  const hasLargeText = useHasLargeText();
  return (
    <View style={styles.headline}>
      <Text
        role="heading"
        variant={isCompact && !hasLargeText ? 'heading' : 'title'}
        font="displayExtraBold"
        align="center">
        {title}
      </Text>
      {message ? (
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  headline: {alignSelf: 'stretch', gap: 6},
});
