import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MAX_EMAIL_LENGTH, useEmailForm} from '../../features/sign-in';
import {
  Button,
  FormIntro,
  FormScreen,
  Sprite,
  TextField,
} from '../../shared/ui';

export function EmailScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const form = useEmailForm(email => navigation.navigate('EmailCode', {email}));
  return (
    <FormScreen
      onLeadingPress={navigation.goBack}
      action={
        <Button
          label={t(form.canRetry ? 'common.retry' : 'signIn.email.submit')}
          isDisabled={form.text.trim() === ''}
          isLoading={form.isSending}
          onPress={form.sendCode}
        />
      }>
      <FormIntro
        art={<Sprite name="envelope" size={66} rotation={-8} />}
        title={t('signIn.email.title')}
        message={t('signIn.email.message')}
      />
      <TextField
        label={t('signIn.email.label')}
        value={form.text}
        error={form.failure}
        onChangeText={form.changeText}
        onSubmitEditing={form.sendCode}
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        autoFocus
        enterKeyHint="send"
        inputMode="email"
        maxLength={MAX_EMAIL_LENGTH}
      />
    </FormScreen>
  );
}
