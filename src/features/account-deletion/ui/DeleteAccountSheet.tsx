import {useMutation} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';

import {
  accountDeleted,
  useAccount,
  useEndSession,
} from '../../../entities/session';
import {joinSentences} from '../../../shared/format';
import {ConfirmSheet, describeFailure} from '../../../shared/ui';
import {deleteAccount} from '../model/deletion';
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
  const account = useAccount();
  const endSession = useEndSession();
  const dispatch = useDispatch();
  const deletion = useMutation({
    mutationFn: async () => {
      await deleteAccount(account);
      // This rejects if another request's 401 has ended the session first.
      await endSession().finally(() => dispatch(accountDeleted()));
    },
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
