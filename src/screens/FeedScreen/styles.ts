import {StyleSheet} from 'react-native';

export const styles = StyleSheet.create({
  // Moving cards pass behind the header and the footer, but not the status bar.
  content: {flex: 1, overflow: 'hidden'},
});
