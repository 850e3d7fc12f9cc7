import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Tier} from '../../../../shared/api';
import {spacing, useTheme} from '../../../../shared/theme';
import {Text} from '../../../../shared/ui';
import {TierLabel} from '../../../rating';
import {TierFrame} from '../closed/TierFrame';
import {TopicArt, type TopicArtProps} from './TopicArt';

interface MiniCardProps extends TopicArtProps {
  topic: string;
  tier: Tier;
  width: number;
}

/** A decorative miniature of a closed card. */
export function MiniCard({
  artKey,
  category,
  topic,
  tier,
  width,
  style,
}: MiniCardProps): ReactElement {
  const {shadows} = useTheme();
  return (
    <TierFrame
      aria-hidden
      category={category}
      tier={tier}
      frameWidth={4}
      radius={width * 0.12}
      style={[
        {width, height: width * 1.45, boxShadow: shadows.floating},
        style,
      ]}>
      <TopicArt artKey={artKey} category={category} />
      <View style={styles.caption}>
        <Text
          variant="subheading"
          color="onStage"
          allowFontScaling={false}
          numberOfLines={1}>
          {topic}
        </Text>
        <TierLabel tier={tier} isOnStage />
      </View>
    </TierFrame>
  );
}

const styles = StyleSheet.create({
  caption: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: '5%',
    alignItems: 'center',
    gap: spacing.xxs,
  },
});
