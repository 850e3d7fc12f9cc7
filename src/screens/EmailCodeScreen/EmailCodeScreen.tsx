import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {addBreakOpportunities, useEmailCodeForm} from '../../features/sign-in';
import type {RootRoutes} from '../../shared/navigation';
import {
  CodeInput,
  FieldError,
  FormIntro,
  FormScreen,
  Notice,
  Sprite,
  Text,
  useAnnouncement,
} from '../../shared/ui';
import {CodeAction} from './components/CodeAction';
import {useStyleSheet} from './styles';

export function EmailCodeScreen({
  navigation,
  route,
}: NativeStackScreenProps<RootRoutes, 'EmailCode'>): ReactElement {
  const {t} = useTranslation();
  const styles = useStyleSheet();
  const {email} = route.params;
  const form = useEmailCodeForm(email);
  useAnnouncement(form.isResent ? t('signIn.code.resent') : undefined);
  return (
    <FormScreen
      onLeadingPress={navigation.goBack}
      action={<CodeAction form={form} />}>
      <FormIntro
        art={<Sprite name="envelope" size={66} rotation={-8} />}
        badgeSprite="key"
        title={t('signIn.code.title')}
        message={
          <>
            {t('signIn.code.sentTo')}
            <Text variant="strong">{`\n${addBreakOpportunities(email)}\n`}</Text>
            {t('signIn.code.lifetime')}
          </>
        }
      />
      <CodeInput
        label={t('signIn.code.label')}
        kind="digits"
        value={form.code}
        isInvalid={form.refusal !== null}
        onChange={form.changeCode}
        autoFocus
      />
      {form.failure && <FieldError {...form.failure} />}
      {form.isResent && (
        <Notice
          tone="success"
          message={t('signIn.code.resent')}
          style={styles.notice}
        />
      )}
    </FormScreen>
  );
}
