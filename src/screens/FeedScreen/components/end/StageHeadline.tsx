import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing, useIsCompact} from '../../../../shared/theme';
import {Text, useAnnouncement} from '../../../../shared/ui';
import {usePage} from '../pager/Page';

interface StageHeadlineProps {
  title: string;
  message: string;
}

/** An end card's title and message. The title is announced when its page arrives. */
export function StageHeadline({
  title,
  message,
}: StageHeadlineProps): ReactElement {
  const isCompact = useIsCompact();
  useAnnouncement(usePage().isActive ? title : undefined);
  return (
    <View style={styles.headline}>
      <Text
        role="heading"
        variant={isCompact ? 'title' : 'display'}
        color="onStage"
        align="center">
        {title}
      </Text>
      <Text
        variant={isCompact ? 'small' : 'body'}
        color="onStageSecondary"
        align="center"
        style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: {alignItems: 'center', gap: spacing.xs},
  message: {maxWidth: 284},
});
