import {useMutation, useQueryClient} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useAccount} from '../../../entities/session';
import {invalidateCurrentUser} from '../../../entities/user';
import {joinSentences} from '../../../shared/format';
import {ConfirmSheet, describeFailure} from '../../../shared/ui';
import {DeletionNotes} from './DeletionNotes';
import {LossList} from './LossList';

interface DeleteAccountSheetProps {
  isVisible: boolean;
  onDismiss: () => void;
}

export function DeleteAccountSheet({
  isVisible,
  onDismiss,
}: DeleteAccountSheetProps): ReactElement {
  const {t} = useTranslation();
  const {api, tokenManager} = useAccount();
  const queryClient = useQueryClient();
  const deletion = useMutation({
    mutationFn: async () => {
      await api.DELETE('/me');
      await tokenManager.eraseAccount();
    },
    // If only the response was lost, the refetch ends in `account_deleted`, which erases the account.
    onError: () => invalidateCurrentUser(queryClient),
  });
  const failure = deletion.error && describeFailure(t, deletion.error);

  function handleDismiss(): void {
    deletion.reset();
    onDismiss();
  }

  return (
    <ConfirmSheet
      isVisible={isVisible}
      icon="trash-can"
      title={t('settings.deletion.title')}
      message={t('settings.deletion.message')}
      confirmLabel={t('settings.deletion.action')}
      cancelLabel={t('settings.deletion.cancel')}
      isConfirming={deletion.isPending}
      errorMessage={failure && joinSentences(failure.title, failure.message)}
      onConfirm={deletion.mutate}
      onDismiss={handleDismiss}>
      <LossList />
      <DeletionNotes />
    </ConfirmSheet>
  );
}
