import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Text} from '../content/Text';
import {useCodeBoxStyles} from './useCodeBoxStyles';

interface CodeDisplayProps {
  code: string;
  /** Screen readers speak it before they spell the code. */
  label: string;
  testID?: string;
}

export function CodeDisplay({
  code,
  label,
  testID,
}: CodeDisplayProps): ReactElement {
  const styles = useCodeBoxStyles();
  const characters = Array.from(code);
  return (
    <View
      accessible
      aria-label={`${label}: ${characters.join(' ')}`}
      testID={testID}
      style={styles.row}>
      {characters.map((character, index) => (
        <View key={index} style={[styles.box, styles.readOnlyBox]}>
          <Text variant="code" color="primaryText">
            {character}
          </Text>
        </View>
      ))}
    </View>
  );
}
