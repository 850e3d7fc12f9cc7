import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {EmailCodeForm} from '../../../features/sign-in';
import {Button} from '../../../shared/ui';

/** A complete code submits itself, so this button only recovers from a problem. */
export function CodeAction({form}: {form: EmailCodeForm}): ReactElement {
  const {t} = useTranslation();
  if (form.isVerifying || form.canRetry) {
    return (
      <Button
        icon="refresh"
        label={t(form.isVerifying ? 'signIn.code.verifying' : 'common.retry')}
        isLoading={form.isVerifying}
        onPress={form.retryCode}
      />
    );
  }
  return (
    <Button
      kind={form.refusal === 'expired' ? 'primary' : 'secondary'}
      icon="refresh"
      label={t('signIn.code.resend')}
      isLoading={form.isResending}
      onPress={form.resendCode}
    />
  );
}
