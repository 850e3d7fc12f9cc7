import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {getGuildMemberName, GuildCrest} from '../../../entities/guild';
import {useAccount} from '../../../entities/session';
import type {Guild} from '../../../shared/api';
import {defineStyles} from '../../../shared/theme';
import {
  BottomSheet,
  CodeDisplay,
  ListGroup,
  ListRow,
  Notice,
  Text,
  useAnnouncement,
} from '../../../shared/ui';
import {describeLeaveOutcome} from '../model/leaveOutcome';
import {ShareCodeButton} from './ShareCodeButton';

interface GuildActionsSheetProps {
  guild: Guild;
  isVisible: boolean;
  isCodeNew: boolean;
  onRegenerateCode: () => void;
  onLeave: () => void;
  onDismiss: () => void;
}

export function GuildActionsSheet({
  guild,
  isCodeNew,
  onRegenerateCode,
  onLeave,
  ...sheetProps
}: GuildActionsSheetProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyleSheet();
  const navigation = useNavigation();
  const {userId} = useAccount();
  const isOwner = guild.ownerId === userId;
  const canRemove = isOwner && guild.roster.length > 1;
  const params = {guildId: guild.id};
  useAnnouncement(isCodeNew ? t('guilds.regenerate.doneTitle') : undefined);
  return (
    <BottomSheet gutter="narrow" {...sheetProps}>
      <View style={styles.invitation}>
        <GuildHeading guild={guild} isOwner={isOwner} />
        {isCodeNew && (
          <Notice
            tone="success"
            title={t('guilds.regenerate.doneTitle')}
            message={t('guilds.regenerate.doneMessage')}
          />
        )}
        <CodeDisplay code={guild.code} label={t('guilds.codeLabel')} />
        <ShareCodeButton guild={guild} />
      </View>
      <ListGroup isPlain>
        <ListRow
          icon="chart-donut"
          tone="primary"
          title={t('guilds.coverage.title')}
          onPress={() => navigation.navigate('GuildCoverage', params)}
        />
        {isOwner && (
          <ListRow
            icon="pencil"
            tone="primary"
            title={t('guilds.actions.rename')}
            onPress={() => navigation.navigate('RenameGuild', params)}
          />
        )}
        {isOwner && (
          <ListRow
            icon="refresh"
            tone="primary"
            title={t('guilds.regenerate.action')}
            detail={t('guilds.regenerate.detail')}
            onPress={onRegenerateCode}
          />
        )}
        <ListRow
          icon={canRemove ? 'account-remove' : 'account-group'}
          tone="primary"
          title={
            canRemove
              ? t('guilds.actions.removeGuildMember')
              : t('guilds.roster.title')
          }
          onPress={() => navigation.navigate('GuildRoster', params)}
        />
        <ListRow
          icon="exit-run"
          tone="danger"
          title={t('guilds.leave.action')}
          detail={describeLeaveOutcome(t, guild, userId).detail}
          hasChevron={false}
          onPress={onLeave}
        />
      </ListGroup>
    </BottomSheet>
  );
}

function GuildHeading({
  guild,
  isOwner,
}: {
  guild: Guild;
  isOwner: boolean;
}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyleSheet();
  const [owner] = guild.roster;
  return (
    <View style={styles.heading}>
      <GuildCrest guild={guild} size={52} />
      <View style={styles.titles}>
        <Text role="heading" variant="heading" numberOfLines={2}>
          {guild.name}
        </Text>
        {owner && (
          <Text variant="small" color="textSecondary" numberOfLines={1}>
            {isOwner
              ? t('guilds.actions.ownedByUser')
              : t('guilds.actions.ownedBy', {
                  name: getGuildMemberName(t, owner),
                })}
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyleSheet = defineStyles(({spacing}) => ({
  invitation: {
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
  },
  heading: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  titles: {flex: 1},
}));
