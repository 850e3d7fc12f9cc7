import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {isPermanentRefusal} from '../../../shared/api';
import type {FailureDescription} from '../../../shared/ui';
import {useSendEmailCode} from '../api/signInMutations';
import {isPlausibleEmailAddress} from '../model/emailAddress';
import {describeSendFailure, translateFailure} from '../model/signInFailures';

interface EmailForm {
  text: string;
  failure: FailureDescription | null;
  canRetry: boolean;
  isSending: boolean;
  changeText: (text: string) => void;
  sendCode: () => void;
}

export function useEmailForm(onSent: (email: string) => void): EmailForm {
  const {t} = useTranslation();
  const sending = useSendEmailCode();
  const [text, setText] = useState('');
  const [isMalformed, setIsMalformed] = useState(false);

  function changeText(newText: string): void {
    setText(newText);
    setIsMalformed(false);
    sending.reset();
  }

  function sendCode(): void {
    const email = text.trim();
    if (!isPlausibleEmailAddress(email)) {
      setIsMalformed(true);
    } else if (!sending.isPending) {
      // The code screen's KeyboardAvoidingView ignores a keyboard that is already open.
      Keyboard.dismiss();
      sending.mutate(email, {onSuccess: () => onSent(email)});
    }
  }

  return {
    text,
    failure: isMalformed
      ? translateFailure(t, 'email.invalid')
      : sending.error && describeSendFailure(t, sending.error),
    canRetry: sending.isError && !isPermanentRefusal(sending.error),
    isSending: sending.isPending,
    changeText,
    sendCode,
  };
}
