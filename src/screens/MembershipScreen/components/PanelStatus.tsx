import type {ReactElement} from 'react';
import {View} from 'react-native';

import {joinSentences} from '../../../shared/format';
import {useIsCompact} from '../../../shared/theme';
import {
  Headline,
  Sprite,
  type SpriteName,
  useAnnouncement,
} from '../../../shared/ui';
import {useOfferStyles} from '../styles';

interface PanelStatusProps {
  sprite: SpriteName;
  title: string;
  message: string;
}

/** Replaces the plans while there is nothing to buy. */
export function PanelStatus({
  sprite,
  title,
  message,
}: PanelStatusProps): ReactElement {
  const styles = useOfferStyles();
  const isCompact = useIsCompact();
  useAnnouncement(joinSentences(title, message));
  return (
    <View style={styles.status}>
      <Sprite name={sprite} size={isCompact ? 64 : 96} />
      <Headline title={title} message={message} />
    </View>
  );
}
