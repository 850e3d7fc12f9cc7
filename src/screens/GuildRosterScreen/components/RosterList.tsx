import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {MAX_GUILD_MEMBERS} from '../../../entities/guild';
import {useAccount} from '../../../entities/session';
import {
  CardRow,
  RemoveGuildMemberSheet,
  ShareCodeButton,
} from '../../../features/guilds';
import type {Guild, GuildMember} from '../../../shared/api';
import {SectionHeader} from '../../../shared/ui';
import {useStyleSheet} from '../styles';
import {RosterEntry} from './RosterEntry';

export function RosterList({guild}: {guild: Guild}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyleSheet();
  const insets = useSafeAreaInsets();
  const {userId} = useAccount();
  const [guildMemberToRemove, setGuildMemberToRemove] =
    useState<GuildMember | null>(null);
  const {ownerId, roster} = guild;
  return (
    <>
      <FlatList
        data={roster}
        keyExtractor={guildMember => guildMember.userId}
        initialNumToRender={14}
        contentContainerStyle={{paddingBottom: insets.bottom}}
        ListHeaderComponent={
          <SectionHeader
            title={t('guilds.roster.heading')}
            detail={t('guilds.roster.usage', {
              guildMemberCount: roster.length,
              max: MAX_GUILD_MEMBERS,
            })}
            style={styles.sectionHeader}
          />
        }
        renderItem={({item: guildMember, index}) => (
          <CardRow
            isFirst={index === 0}
            isLast={index === roster.length - 1}
            style={styles.row}>
            <RosterEntry
              guildMember={guildMember}
              isOwner={guildMember.userId === ownerId}
              isRemovable={userId === ownerId && guildMember.userId !== ownerId}
              onRemove={() => setGuildMemberToRemove(guildMember)}
            />
          </CardRow>
        )}
        ListFooterComponent={
          <View style={styles.footer}>
            {roster.length < MAX_GUILD_MEMBERS && (
              <ShareCodeButton guild={guild} />
            )}
          </View>
        }
      />
      <RemoveGuildMemberSheet
        guild={guild}
        guildMember={guildMemberToRemove}
        onDismiss={() => setGuildMemberToRemove(null)}
      />
    </>
  );
}
