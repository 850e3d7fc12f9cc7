import type {PropsWithChildren, ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

export function Showcase({children}: PropsWithChildren): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.column}>{children}</ScrollView>
  );
}

export function ShowcaseRow({children}: PropsWithChildren): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  column: {flexGrow: 1, justifyContent: 'center', gap: 12, padding: 16},
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
  },
});
