import {useNavigation} from '@react-navigation/native';
import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {DisplayNameForm, useDisplayNameForm} from '../../features/display-name';
import {DiscardGuard, useSnackbar} from '../../shared/ui';

export function EditDisplayNameScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const form = useDisplayNameForm();

  // An effect runs after the render that releases the DiscardGuard.
  useEffect(() => {
    if (form.isSaved) {
      showSnackbar(t('signIn.name.saved'));
      navigation.goBack();
    }
  }, [form.isSaved, navigation, showSnackbar, t]);

  return (
    <>
      <DisplayNameForm
        form={form}
        title={t('signIn.name.editTitle')}
        submitLabel={t('common.save')}
        onBack={navigation.goBack}
      />
      <DiscardGuard hasChanges={form.hasChanges} />
    </>
  );
}
