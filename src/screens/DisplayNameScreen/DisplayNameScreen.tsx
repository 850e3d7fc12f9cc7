import {useMutation} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {useEndSession} from '../../entities/session';
import {DisplayNameForm, useDisplayNameForm} from '../../features/display-name';
import {useSnackbar} from '../../shared/ui';

/** The only screen of an account without a name. Saving one leads to the feed. */
export function DisplayNameScreen(): ReactElement {
  const {t} = useTranslation();
  const form = useDisplayNameForm();
  const showSnackbar = useSnackbar();
  const signOut = useMutation({
    mutationFn: useEndSession(),
    onError: () => {
      // The keyboard would cover the snackbar.
      Keyboard.dismiss();
      showSnackbar(t('sideMenu.signOut.failed'));
    },
  });
  return (
    <DisplayNameForm
      form={form}
      title={t('signIn.name.title')}
      submitLabel={t('common.continue')}
      onBack={signOut.mutate}
    />
  );
}
