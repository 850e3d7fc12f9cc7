import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {joinSentences} from '../../format';
import {spacing} from '../../theme';
import {Icon} from '../content/Icon';
import {Text} from '../content/Text';
import {useAnnouncement} from '../feedback/useAnnouncement';

export interface FieldErrorProps {
  title: string;
  /** What to do next. */
  message?: string;
}

export function FieldError({title, message}: FieldErrorProps): ReactElement {
  useAnnouncement(joinSentences(title, message));
  return (
    <View accessible role="alert" style={styles.error}>
      <Icon name="alert-circle" size={18} color="danger" />
      <View style={styles.texts}>
        <Text variant="label" color="danger">
          {title}
        </Text>
        {message ? (
          <Text variant="small" color="textSecondary">
            {message}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  error: {flexDirection: 'row', gap: 6, marginTop: spacing.md},
  texts: {flex: 1, gap: spacing.xxs},
});
