import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Crest} from '../../../entities/guild';
import {
  Button,
  CodeInput,
  FieldError,
  FormIntro,
  FormScreen,
} from '../../../shared/ui';
import {useJoinForm} from '../hooks/useJoinForm';

interface JoinFormProps {
  /** Fills the field. The user still confirms, because joining shows their ratings to the guild. */
  invitationCode: string | undefined;
  onClose: () => void;
}

export function JoinForm({
  invitationCode,
  onClose,
}: JoinFormProps): ReactElement {
  const {t} = useTranslation();
  const form = useJoinForm(invitationCode);
  const instruction =
    form.code === invitationCode
      ? t('guilds.join.invitedMessage')
      : t('guilds.join.message');
  return (
    <FormScreen
      leading="close"
      onLeadingPress={onClose}
      action={
        <Button
          label={t('guilds.join.submit')}
          isDisabled={!form.canSubmit}
          isLoading={form.isJoining}
          onPress={form.submitCode}
        />
      }>
      <FormIntro
        art={<Crest name="" size={72} patternIndex={1} />}
        badgeSprite="key"
        title={t('guilds.join.title')}
        message={`${instruction}\n${t('guilds.join.privacyNote')}`}
      />
      <CodeInput
        label={t('guilds.codeLabel')}
        kind="alphanumeric"
        value={form.code}
        isInvalid={form.isCodeWrong}
        onChange={form.changeCode}
        onSubmitEditing={form.submitCode}
        autoFocus={invitationCode === undefined}
      />
      {form.failure && <FieldError {...form.failure} />}
    </FormScreen>
  );
}
