import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {getGuildMemberName, GuildMemberAvatar} from '../../../entities/guild';
import type {LeaderboardEntry} from '../../../shared/api';
import {
  defineStyles,
  maxFontScales,
  podiumColors,
  useTheme,
} from '../../../shared/theme';
import {Entrance, MemberBadge, Sprite, Text} from '../../../shared/ui';
import type {PodiumRank} from '../model/podium';
import {RankChange} from './RankChange';

interface PodiumPlayerProps {
  entry: LeaderboardEntry;
  rank: PodiumRank;
  isOwn: boolean;
}

const COMPACT_SCALE = 0.78;

/** Rises from behind its step when the entry reaches the podium. */
export function PodiumPlayer({
  entry,
  rank,
  isOwn,
}: PodiumPlayerProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyleSheet();
  const {isCompact, shadows, sizes} = useTheme();
  const scale = isCompact ? COMPACT_SCALE : 1;
  const boxShadow = `0 0 0 3px ${podiumColors[rank].top}, ${shadows.badge}`;
  return (
    <Entrance fromOffsetY={sizes.row} style={styles.player}>
      {rank === 1 && (
        <Sprite name="crown" size={36 * scale} style={styles.crown} />
      )}
      <View>
        <GuildMemberAvatar
          guildMember={entry}
          size={Math.round((rank === 1 ? 62 : 52) * scale)}
          style={{boxShadow}}
        />
        {isOwn && (
          <View style={styles.ownTag}>
            <Text
              variant="caption"
              font="bold"
              color="onBright"
              allowFontScaling={false}>
              {t('guilds.you')}
            </Text>
          </View>
        )}
      </View>
      {entry.isMember && <MemberBadge style={styles.badge} />}
      <View style={styles.nameLine}>
        <Text
          variant={isCompact ? 'caption' : 'label'}
          font="bold"
          color="onStage"
          numberOfLines={1}
          maxFontSizeMultiplier={maxFontScales.large}
          style={styles.name}>
          {getGuildMemberName(t, entry)}
        </Text>
        {entry.rankChange ? (
          <RankChange rankChange={entry.rankChange} isOnStage />
        ) : null}
      </View>
    </Entrance>
  );
}

const useStyleSheet = defineStyles(
  ({colors, isCompact, radii, shadows, spacing}) => ({
    player: {alignSelf: 'stretch', alignItems: 'center'},
    crown: {zIndex: 1, marginBottom: -7},
    ownTag: {
      position: 'absolute',
      top: spacing.xs,
      right: -spacing.xxl,
      paddingHorizontal: 6,
      paddingVertical: 1,
      borderRadius: radii.pill,
      backgroundColor: colors.white,
      boxShadow: shadows.badge,
    },
    badge: {marginTop: -spacing.sm, marginBottom: -spacing.xs},
    nameLine: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      maxWidth: '100%',
      marginTop: spacing.sm,
      marginBottom: isCompact ? spacing.xs : spacing.sm,
    },
    name: {flexShrink: 1},
  }),
);
