import type {UseMutationResult} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {joinSentences} from '../../../shared/format';
import {describeGuildFailure} from '../model/guildFailures';

interface ConfirmationProps {
  isConfirming: boolean;
  errorMessage: string | null;
  onDismiss: () => void;
}

/** The props with which a ConfirmSheet shows a mutation. Dismissing it clears a failure. */
export function useConfirmationProps(
  {
    error,
    isPending,
    reset,
  }: Pick<UseMutationResult, 'error' | 'isPending' | 'reset'>,
  onDismiss: () => void,
): ConfirmationProps {
  const {t} = useTranslation();
  const failure = error && describeGuildFailure(t, error);
  return {
    isConfirming: isPending,
    errorMessage: failure && joinSentences(failure.title, failure.message),
    onDismiss: () => {
      onDismiss();
      reset();
    },
  };
}
