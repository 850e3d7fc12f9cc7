import type {ReactElement} from 'react';
import {View} from 'react-native';
import {defineStyles} from '../../theme';

export function Divider(): ReactElement {
  const styles = useStyleSheet();
  return <View style={styles.divider} />;
}

const useStyleSheet = defineStyles(({colors}) => ({
  divider: {height: 1, backgroundColor: colors.surfaceMuted},
}));
