import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {
  type GuildMutation,
  guildNameLengthLimits,
} from '../../../entities/guild';
import type {FailureDescription} from '../../../shared/ui';
import {describeGuildFailure} from '../model/guildFailures';
import {checkGuildNameLength} from '../model/guildName';

interface GuildNameFormState {
  name: string;
  failure: FailureDescription | null;
  hasChanges: boolean;
  canSubmit: boolean;
  changeName: (name: string) => void;
  submitName: () => void;
}

export function useGuildNameForm(
  currentName: string,
  mutation: GuildMutation<string>,
): GuildNameFormState {
  const {t} = useTranslation();
  const [{name, wasSubmitted}, setDraft] = useState({
    name: currentName,
    wasSubmitted: false,
  });
  const lengthProblem = checkGuildNameLength(name);
  const hasChanges = name.trim() !== currentName && !mutation.isSuccess;
  const canSubmit = hasChanges && lengthProblem === null;
  // An unfinished name is short, so only a submission makes that an error.
  const visibleProblem =
    lengthProblem === 'tooShort' && !wasSubmitted ? null : lengthProblem;

  return {
    name,
    hasChanges,
    canSubmit,
    failure: visibleProblem
      ? {
          title: t(`guilds.name.${visibleProblem}`),
          message: t('guilds.name.lengthRule', guildNameLengthLimits),
        }
      : mutation.error && describeGuildFailure(t, mutation.error),
    changeName: newName => {
      if (!mutation.isPending) {
        setDraft({name: newName, wasSubmitted: false});
        mutation.reset();
      }
    },
    submitName: () => {
      setDraft({name, wasSubmitted: true});
      if (canSubmit && !mutation.isPending) {
        mutation.mutate(name.trim());
      }
    },
  };
}
