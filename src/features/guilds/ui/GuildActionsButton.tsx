import {useFocusEffect} from '@react-navigation/native';
import {type ReactElement, useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {Guild} from '../../../shared/api';
import {IconButton} from '../../../shared/ui';
import {GuildActionsSheet} from './GuildActionsSheet';
import {LeaveGuildSheet} from './LeaveGuildSheet';
import {RegenerateCodeSheet} from './RegenerateCodeSheet';

type OpenSheet = 'actions' | 'actionsWithNewCode' | 'regenerate' | 'leave';

/** Opens the guild's actions, and the confirmation of each destructive one. */
export function GuildActionsButton({guild}: {guild: Guild}): ReactElement {
  const {t} = useTranslation();
  const [openSheet, setOpenSheet] = useState<OpenSheet | null>(null);

  // An action that opens another screen is complete, so the sheet stays closed on return.
  useFocusEffect(useCallback(() => () => setOpenSheet(null), []));

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label={t('guilds.actions.open')}
        onPress={() => setOpenSheet('actions')}
        isOnStage
      />
      <GuildActionsSheet
        guild={guild}
        isVisible={
          openSheet === 'actions' || openSheet === 'actionsWithNewCode'
        }
        isCodeNew={openSheet === 'actionsWithNewCode'}
        onRegenerateCode={() => setOpenSheet('regenerate')}
        onLeave={() => setOpenSheet('leave')}
        onDismiss={() => setOpenSheet(null)}
      />
      <RegenerateCodeSheet
        guild={guild}
        isVisible={openSheet === 'regenerate'}
        onRegenerated={() => setOpenSheet('actionsWithNewCode')}
        onDismiss={() => setOpenSheet(null)}
      />
      <LeaveGuildSheet
        guild={guild}
        isVisible={openSheet === 'leave'}
        onDismiss={() => setOpenSheet(null)}
      />
    </>
  );
}
