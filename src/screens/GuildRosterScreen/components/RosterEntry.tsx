import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {
  getGuildMemberName,
  GuildMemberAvatar,
  GuildMemberName,
} from '../../../entities/guild';
import type {GuildMember} from '../../../shared/api';
import {formatRelativeDate} from '../../../shared/format';
import {useServerClock} from '../../../shared/time';
import {Icon, MemberBadge, Pill, Text, Touchable} from '../../../shared/ui';
import {useStyleSheet} from '../styles';

interface RosterEntryProps {
  guildMember: GuildMember;
  isOwner: boolean;
  isRemovable: boolean;
  onRemove: () => void;
}

export function RosterEntry({
  guildMember,
  isOwner,
  isRemovable,
  onRemove,
}: RosterEntryProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyleSheet();
  const clock = useServerClock();
  return (
    <>
      <GuildMemberAvatar guildMember={guildMember} size={40} />
      <View accessible style={styles.rowTexts}>
        <GuildMemberName guildMember={guildMember} />
        <View style={styles.rowDetails}>
          {isOwner && (
            <Pill label={t('guilds.owner')} tone="accent" size="small" />
          )}
          {guildMember.isMember && <MemberBadge />}
          <Text variant="caption" font="medium" color="textSecondary">
            {t('guilds.roster.joined', {
              date: formatRelativeDate(t, guildMember.joinedAt, clock.now()),
            })}
          </Text>
        </View>
      </View>
      {isRemovable && (
        <Touchable
          aria-label={t('guilds.roster.remove', {
            name: getGuildMemberName(t, guildMember),
          })}
          onPress={onRemove}
          style={styles.removeButton}>
          <Icon name="account-remove-outline" size={22} color="textSecondary" />
        </Touchable>
      )}
    </>
  );
}
