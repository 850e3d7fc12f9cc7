import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useCurrentUser, useSetDisplayName} from '../../../entities/user';
import {describeFailure, type FailureDescription} from '../../../shared/ui';
import {
  checkNameLength,
  getNameRefusal,
  nameLengthLimits,
} from '../model/displayName';

export interface DisplayNameFormState {
  text: string;
  failure: FailureDescription | null;
  hasChanges: boolean;
  canSave: boolean;
  canRetry: boolean;
  isSaving: boolean;
  isSaved: boolean;
  changeText: (text: string) => void;
  saveName: () => void;
}

export function useDisplayNameForm(): DisplayNameFormState {
  const {t} = useTranslation();
  const currentName = useCurrentUser().displayName ?? '';
  const saving = useSetDisplayName();
  const [text, setText] = useState(currentName);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const problem = checkNameLength(text) ?? getNameRefusal(saving.error);
  const hasChanges = text.trim() !== currentName && !saving.isSuccess;
  const canSave = hasChanges && problem === null;

  function describeProblem(): FailureDescription | null {
    if (problem === null) {
      return saving.error && describeFailure(t, saving.error);
    }
    // Every name is too short while its first characters are typed.
    if (problem === 'tooShort' && !wasSubmitted) {
      return null;
    }
    return {
      title: t(`signIn.name.${problem}.title`),
      message: t(`signIn.name.${problem}.message`, nameLengthLimits),
    };
  }

  function changeText(newText: string): void {
    if (!saving.isPending) {
      setText(newText);
      setWasSubmitted(false);
      saving.reset();
    }
  }

  function saveName(): void {
    setWasSubmitted(true);
    if (canSave && !saving.isPending) {
      saving.mutate(text.trim());
    }
  }

  return {
    text,
    failure: describeProblem(),
    hasChanges,
    canSave,
    canRetry: canSave && saving.isError,
    isSaving: saving.isPending,
    isSaved: saving.isSuccess,
    changeText,
    saveName,
  };
}
