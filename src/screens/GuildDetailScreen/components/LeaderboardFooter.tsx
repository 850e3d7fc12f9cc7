import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {
  Footnote,
  RowsSkeleton,
  ShareCodeButton,
} from '../../../features/guilds';
import {PlayCategoryButton} from '../../../features/play-category';
import type {Category, Guild, LeaderboardEntry} from '../../../shared/api';
import {spacing} from '../../../shared/theme';
import {Card, ListGroup, ListRow, Text} from '../../../shared/ui';
import {useRowHeight} from '../hooks/useRowHeight';
import {useStyleSheet} from '../styles';

interface LeaderboardFooterProps {
  category: Category;
  guild: Guild | undefined;
  entries: LeaderboardEntry[] | undefined;
  /** False when the footer follows the podium directly. */
  isBelowRows: boolean;
}

export function LeaderboardFooter({
  category,
  guild,
  entries,
  isBelowRows,
}: LeaderboardFooterProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyleSheet();
  const pinnedRowHeight = useRowHeight();
  if (!entries) {
    return (
      <View style={styles.footer}>
        <RowsSkeleton />
      </View>
    );
  }
  return (
    <View
      style={[
        styles.footer,
        isBelowRows && {
          marginTop: spacing.md,
          marginBottom: pinnedRowHeight + spacing.sm,
        },
      ]}>
      {entries.length === 0 && (
        <PromptCard
          title={t('guilds.leaderboard.empty.title')}
          message={t('guilds.leaderboard.empty.message', {
            category: t(`categories.${category}`),
          })}>
          <PlayCategoryButton category={category} />
        </PromptCard>
      )}
      {guild?.roster.length === 1 && (
        <PromptCard
          title={t('guilds.leaderboard.alone.title')}
          message={t('guilds.leaderboard.alone.message')}>
          <ShareCodeButton guild={guild} />
        </PromptCard>
      )}
      {guild && <GuildLinks guild={guild} />}
      {entries.some(entry => entry.rankChange) && (
        <Footnote text={t('guilds.leaderboard.movementExplanation')} />
      )}
      {entries.some(entry => entry.isProvisional) && (
        <Footnote text={t('profile.provisional.explanation')} />
      )}
    </View>
  );
}

interface PromptCardProps {
  title: string;
  message: string;
  children: ReactNode;
}

function PromptCard({title, message, children}: PromptCardProps): ReactElement {
  const styles = useStyleSheet();
  return (
    <Card style={styles.promptCard}>
      <View>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text variant="explanation" color="textSecondary" align="center">
          {message}
        </Text>
      </View>
      {children}
    </Card>
  );
}

function GuildLinks({guild}: {guild: Guild}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <ListGroup>
      <ListRow
        icon="chart-donut"
        tone="primary"
        title={t('guilds.coverage.title')}
        detail={t('guilds.coverage.detail')}
        onPress={() =>
          navigation.navigate('GuildCoverage', {guildId: guild.id})
        }
      />
      <ListRow
        icon="account-group"
        tone="primary"
        title={t('guilds.roster.title')}
        value={String(guild.roster.length)}
        onPress={() => navigation.navigate('GuildRoster', {guildId: guild.id})}
      />
    </ListGroup>
  );
}
