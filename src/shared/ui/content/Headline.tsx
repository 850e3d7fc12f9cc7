import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useIsCompact} from '../../theme';
import {Text} from './Text';

interface HeadlineProps {
  title: string;
  message?: ReactNode;
}

/** The centered title and message of a form, a confirmation or an empty state. */
export function Headline({title, message}: HeadlineProps): ReactElement {
  const isCompact = useIsCompact();
  return (
    <View style={styles.headline}>
      <Text
        role="heading"
        variant={isCompact ? 'heading' : 'title'}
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
