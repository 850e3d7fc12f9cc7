import {useMutation} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {usePendingAnswerCount} from '../../../entities/answer-queue';
import {useEndSession} from '../../../entities/session';
import {ConfirmSheet, Notice} from '../../../shared/ui';

interface SignOutSheetProps {
  isVisible: boolean;
  onDismiss: () => void;
}

/** Asks for confirmation, then ends the session. */
export function SignOutSheet({
  isVisible,
  onDismiss,
}: SignOutSheetProps): ReactElement {
  const {t} = useTranslation();
  const pendingAnswerCount = usePendingAnswerCount();
  const signOut = useMutation({mutationFn: useEndSession()});

  function handleDismiss(): void {
    signOut.reset();
    onDismiss();
  }

  return (
    <ConfirmSheet
      isVisible={isVisible}
      icon="logout"
      tone="primary"
      title={t('sideMenu.signOut.title')}
      message={t('sideMenu.signOut.message')}
      confirmLabel={t('sideMenu.signOut.action')}
      cancelLabel={t('sideMenu.signOut.cancel')}
      isConfirming={signOut.isPending}
      errorMessage={signOut.isError ? t('sideMenu.signOut.failed') : null}
      onConfirm={signOut.mutate}
      onDismiss={handleDismiss}>
      {pendingAnswerCount > 0 && (
        <Notice
          tone="warning"
          title={t('sideMenu.signOut.pendingTitle', {
            count: pendingAnswerCount,
          })}
          message={t('sideMenu.signOut.pendingMessage', {
            count: pendingAnswerCount,
          })}
        />
      )}
    </ConfirmSheet>
  );
}
