import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useEndSession} from '../../entities/session';
import {DisplayNameForm, useDisplayNameForm} from '../../features/display-name';

/** The only screen of an account without a name. Saving one leads to the feed. */
export function DisplayNameScreen(): ReactElement {
  const {t} = useTranslation();
  const form = useDisplayNameForm();
  const endSession = useEndSession();
  return (
    <DisplayNameForm
      form={form}
      title={t('signIn.name.title')}
      submitLabel={t('common.continue')}
      onBack={endSession}
    />
  );
}
