import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useRegenerateGuildCode} from '../../../entities/guild';
import type {Guild} from '../../../shared/api';
import {ConfirmSheet} from '../../../shared/ui';
import {useConfirmationProps} from '../hooks/useConfirmationProps';

interface RegenerateCodeSheetProps {
  guild: Guild;
  isVisible: boolean;
  onRegenerated: () => void;
  onDismiss: () => void;
}

export function RegenerateCodeSheet({
  guild,
  isVisible,
  onRegenerated,
  onDismiss,
}: RegenerateCodeSheetProps): ReactElement {
  const {t} = useTranslation();
  const regeneration = useRegenerateGuildCode(guild.id);
  const confirmationProps = useConfirmationProps(regeneration, onDismiss);
  return (
    <ConfirmSheet
      isVisible={isVisible}
      icon="refresh"
      tone="primary"
      title={t('guilds.regenerate.title')}
      message={t('guilds.regenerate.message', {code: guild.code})}
      confirmLabel={t('guilds.regenerate.confirm')}
      onConfirm={() =>
        regeneration.mutate(undefined, {onSuccess: onRegenerated})
      }
      {...confirmationProps}
    />
  );
}
