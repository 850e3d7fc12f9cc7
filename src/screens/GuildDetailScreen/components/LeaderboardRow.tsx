import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {type StyleProp, View, type ViewStyle} from 'react-native';

import {GuildMemberAvatar, GuildMemberName} from '../../../entities/guild';
import {useAccount} from '../../../entities/session';
import {CardRow} from '../../../features/guilds';
import type {LeaderboardEntry} from '../../../shared/api';
import {defineStyles, maxFontScales, useIsCompact} from '../../../shared/theme';
import {MemberBadge, Text} from '../../../shared/ui';
import {useRowHeight} from '../hooks/useRowHeight';
import {describeEntry} from '../model/describeEntry';
import {EntryRating} from './EntryRating';
import {RankChange} from './RankChange';

interface LeaderboardRowProps {
  entry: LeaderboardEntry;
  isFirst: boolean;
  isLast: boolean;
  style?: StyleProp<ViewStyle>;
}

function Row({
  entry,
  style,
  ...cardRowProps
}: LeaderboardRowProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyleSheet();
  const isCompact = useIsCompact();
  const height = useRowHeight();
  const isOwn = entry.userId === useAccount().userId;
  return (
    <CardRow
      accessible
      aria-label={describeEntry(t, entry, isOwn)}
      style={[styles.row, {height}, isOwn && styles.own, style]}
      {...cardRowProps}>
      <View style={styles.standing}>
        <Text
          variant="strong"
          align="center"
          isTabular
          maxFontSizeMultiplier={maxFontScales.large}
          style={styles.rank}>
          {entry.rank}
        </Text>
        <View style={styles.rankChange}>
          <RankChange rankChange={entry.rankChange} />
        </View>
      </View>
      <GuildMemberAvatar guildMember={entry} size={isCompact ? 32 : 36} />
      <View style={styles.identity}>
        <GuildMemberName guildMember={entry} />
        {entry.isMember && <MemberBadge style={styles.badge} />}
      </View>
      <EntryRating entry={entry} />
    </CardRow>
  );
}

/** A refetch keeps the identity of unchanged entries, so their rows do not render again. */
export const LeaderboardRow = memo(Row);

const useStyleSheet = defineStyles(({colors, gutter, isCompact, spacing}) => ({
  row: {
    gap: isCompact ? spacing.sm : 10,
    paddingLeft: gutter - spacing.xs,
    paddingRight: gutter,
  },
  own: {backgroundColor: colors.primarySoft},
  standing: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    marginRight: -spacing.xs,
  },
  rank: {minWidth: 22},
  rankChange: {alignItems: 'center', minWidth: 28},
  identity: {flex: 1, gap: spacing.xxs},
  badge: {alignSelf: 'flex-start'},
}));
