import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {GuildCrest, GuildMemberAvatar} from '../../../entities/guild';
import {categoryIcons} from '../../../entities/rating';
import {useAccount} from '../../../entities/session';
import {useGuildNavigation} from '../../../features/guilds';
import type {CategoryRank, GuildSummary} from '../../../shared/api';
import {formatOrdinal, joinSentences} from '../../../shared/format';
import {categoryPalettes, useIsCompact, useTheme} from '../../../shared/theme';
import {Card, Icon, Pill, Text, Touchable} from '../../../shared/ui';
import {useStyleSheet} from '../styles';

function describeRank(t: TFunction, {rank, category}: CategoryRank): string {
  return t('guilds.list.rankInCategory', {
    rank: formatOrdinal(rank),
    category: t(`categories.${category}`),
  });
}

/** Opens the guild on the leaderboard where the user ranks best. */
export function GuildCard({guild}: {guild: GuildSummary}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyleSheet();
  const isCompact = useIsCompact();
  const {openGuild} = useGuildNavigation();
  const isOwner = guild.ownerId === useAccount().userId;
  const {bestRank} = guild;
  const guildSize = t('guilds.guildMemberCount', {
    count: guild.guildMemberCount,
  });
  return (
    <Touchable
      aria-label={joinSentences(
        guild.name,
        guildSize,
        isOwner ? t('guilds.owner') : undefined,
        bestRank ? describeRank(t, bestRank) : t('guilds.list.unranked'),
      )}
      onPress={() => openGuild(guild.id, bestRank?.category)}>
      <Card>
        <View style={styles.identity}>
          <GuildCrest guild={guild} size={isCompact ? 44 : 58} />
          <View style={styles.titles}>
            <Text variant="subheading" numberOfLines={1}>
              {guild.name}
            </Text>
            <View style={styles.details}>
              <View style={styles.avatars}>
                {guild.rosterPreview.map(guildMember => (
                  <GuildMemberAvatar
                    key={guildMember.userId}
                    guildMember={guildMember}
                    size={22}
                    style={styles.avatar}
                  />
                ))}
              </View>
              <Text variant="small" color="textSecondary">
                {guildSize}
              </Text>
              {isOwner && (
                <Pill label={t('guilds.owner')} tone="accent" size="small" />
              )}
            </View>
          </View>
          {!isCompact && (
            <Icon name="chevron-right" size={20} color="borderStrong" />
          )}
        </View>
        <BestRankLine bestRank={bestRank} />
      </Card>
    </Touchable>
  );
}

function BestRankLine({
  bestRank,
}: Pick<GuildSummary, 'bestRank'>): ReactElement {
  const {t} = useTranslation();
  const styles = useStyleSheet();
  const {textShade} = useTheme();
  return (
    <View style={styles.rankLine}>
      <Text variant="small" color="textSecondary">
        {bestRank ? t('guilds.list.bestRank') : t('guilds.list.unranked')}
      </Text>
      {bestRank && (
        <View style={styles.rank}>
          <Icon
            name={categoryIcons[bestRank.category]}
            size={17}
            tint={categoryPalettes[bestRank.category][textShade]}
          />
          <Text variant="small" font="bold" style={styles.rankText}>
            {describeRank(t, bestRank)}
          </Text>
        </View>
      )}
    </View>
  );
}
