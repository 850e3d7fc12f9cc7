import {useNavigation} from '@react-navigation/native';
import type {UseQueryResult} from '@tanstack/react-query';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {RefreshControl, ScrollView, View} from 'react-native';

import {MAX_GUILDS_PER_USER} from '../../../entities/guild';
import {describeRefusal} from '../../../features/guilds';
import type {GuildSummary} from '../../../shared/api';
import {Button, Notice, QueryContent, SectionHeader} from '../../../shared/ui';
import {useStyleSheet} from '../styles';
import {GuildCard} from './GuildCard';
import {GuildCardsSkeleton} from './GuildCardsSkeleton';

export function GuildCards({
  query,
}: {
  query: UseQueryResult<GuildSummary[]>;
}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyleSheet();
  const navigation = useNavigation();
  // Only a pull shows the spinner; a background refetch does not.
  const [isPulled, setIsPulled] = useState(false);
  const isAtLimit = (query.data?.length ?? 0) >= MAX_GUILDS_PER_USER;

  async function refreshList(): Promise<void> {
    setIsPulled(true);
    await query.refetch();
    setIsPulled(false);
  }

  return (
    <ScrollView
      contentContainerStyle={styles.content}
      refreshControl={
        <RefreshControl refreshing={isPulled} onRefresh={refreshList} />
      }>
      <View style={styles.buttons}>
        <Button
          icon="plus"
          label={t('guilds.list.create')}
          isDisabled={isAtLimit}
          onPress={() => navigation.navigate('CreateGuild')}
          style={styles.fill}
        />
        <Button
          kind="secondary"
          icon="key-variant"
          label={t('guilds.list.join')}
          isDisabled={isAtLimit}
          onPress={() => navigation.navigate('JoinGuild')}
          style={styles.fill}
        />
      </View>
      {isAtLimit && (
        <Notice tone="primary" {...describeRefusal(t, 'guild_limit_reached')} />
      )}
      <QueryContent
        query={query}
        skeleton={<GuildCardsSkeleton />}
        errorMessage={t('guilds.list.loadFailed')}>
        {guilds => (
          <>
            <SectionHeader
              title={t('guilds.list.heading')}
              detail={t('guilds.list.usage', {
                guildCount: guilds.length,
                max: MAX_GUILDS_PER_USER,
              })}
              style={styles.sectionHeader}
            />
            {guilds.map(guild => (
              <GuildCard key={guild.id} guild={guild} />
            ))}
          </>
        )}
      </QueryContent>
    </ScrollView>
  );
}
