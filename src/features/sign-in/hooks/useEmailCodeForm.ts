import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {CODE_LENGTH, type FailureDescription} from '../../../shared/ui';
import {useSendEmailCode, useVerifyEmailCode} from '../api/signInMutations';
import {
  describeCodeFailure,
  getCodeRefusal,
  type CodeRefusal,
} from '../model/signInFailures';

export interface EmailCodeForm {
  code: string;
  failure: FailureDescription | null;
  refusal: CodeRefusal | null;
  canRetry: boolean;
  isVerifying: boolean;
  isResending: boolean;
  isResent: boolean;
  /** Verifies the code as soon as it is complete. */
  changeCode: (code: string) => void;
  retryCode: () => void;
  resendCode: () => void;
}

export function useEmailCodeForm(email: string): EmailCodeForm {
  const {t} = useTranslation();
  const verification = useVerifyEmailCode(email);
  const resending = useSendEmailCode();
  const [code, setCode] = useState('');
  const refusal = getCodeRefusal(verification.error);
  const error = resending.error ?? verification.error;
  const isVerifying = verification.isPending || verification.isSuccess;

  function changeCode(newCode: string): void {
    if (isVerifying) {
      return;
    }
    setCode(newCode);
    resending.reset();
    if (newCode.length === CODE_LENGTH) {
      verification.mutate(newCode);
    } else {
      verification.reset();
    }
  }

  function resendCode(): void {
    changeCode('');
    resending.mutate(email);
  }

  return {
    code,
    failure: error && describeCodeFailure(t, error),
    refusal,
    canRetry: verification.isError && refusal === null,
    isVerifying,
    isResending: resending.isPending,
    isResent: resending.isSuccess,
    changeCode,
    retryCode: () => changeCode(code),
    resendCode,
  };
}
