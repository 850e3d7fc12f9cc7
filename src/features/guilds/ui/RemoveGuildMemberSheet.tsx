import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {
  getGuildMemberName,
  useRemoveGuildMember,
} from '../../../entities/guild';
import type {Guild, GuildMember} from '../../../shared/api';
import {ConfirmSheet, useSnackbar} from '../../../shared/ui';
import {useConfirmationProps} from '../hooks/useConfirmationProps';

interface RemoveGuildMemberSheetProps {
  guild: Guild;
  /** Null hides the sheet. */
  guildMember: GuildMember | null;
  onDismiss: () => void;
}

export function RemoveGuildMemberSheet({
  guild,
  guildMember,
  onDismiss,
}: RemoveGuildMemberSheetProps): ReactElement {
  const {t} = useTranslation();
  const showSnackbar = useSnackbar();
  const removal = useRemoveGuildMember(guild);
  const confirmationProps = useConfirmationProps(removal, onDismiss);
  const name = guildMember ? getGuildMemberName(t, guildMember) : '';

  function handleRemoved(): void {
    onDismiss();
    showSnackbar(t('guilds.roster.removed', {name}));
  }

  return (
    <ConfirmSheet
      isVisible={guildMember !== null}
      icon="account-remove"
      title={t('guilds.roster.removeTitle', {name})}
      message={t('guilds.roster.removeMessage')}
      confirmLabel={t('guilds.roster.removeConfirm')}
      onConfirm={() =>
        guildMember &&
        removal.mutate(guildMember.userId, {onSuccess: handleRemoved})
      }
      {...confirmationProps}
    />
  );
}
