import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {spacing} from '../../../shared/theme';
import {Text} from '../../../shared/ui';

export function Footnote({text}: {text: string}): ReactElement {
  return (
    <Text
      variant="caption"
      font="medium"
      color="textSecondary"
      style={styles.footnote}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({footnote: {paddingHorizontal: spacing.xs}});
