import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useLeaveGuild} from '../../../entities/guild';
import {useAccount} from '../../../entities/session';
import type {Guild} from '../../../shared/api';
import {ConfirmSheet, useSnackbar} from '../../../shared/ui';
import {useConfirmationProps} from '../hooks/useConfirmationProps';
import {useGuildNavigation} from '../hooks/useGuildNavigation';
import {describeLeaveOutcome} from '../model/leaveOutcome';

interface LeaveGuildSheetProps {
  guild: Guild;
  isVisible: boolean;
  onDismiss: () => void;
}

export function LeaveGuildSheet({
  guild,
  isVisible,
  onDismiss,
}: LeaveGuildSheetProps): ReactElement {
  const {t} = useTranslation();
  const {userId} = useAccount();
  const showSnackbar = useSnackbar();
  const {openGuildList} = useGuildNavigation();
  const leaving = useLeaveGuild(guild.id, () => {
    showSnackbar(t('guilds.leave.done', {name: guild.name}));
    openGuildList();
  });
  const confirmationProps = useConfirmationProps(leaving, onDismiss);
  const {message, confirmLabel} = describeLeaveOutcome(t, guild, userId);
  return (
    <ConfirmSheet
      isVisible={isVisible}
      icon="exit-run"
      title={t('guilds.leave.title', {name: guild.name})}
      message={message}
      confirmLabel={confirmLabel}
      cancelLabel={t('guilds.leave.cancel')}
      onConfirm={leaving.mutate}
      {...confirmationProps}
    />
  );
}
