import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useCurrentUser, usePhotoUri} from '../../../entities/user';
import {countCharacters} from '../../../shared/format';
import {fixedColors} from '../../../shared/theme';
import {
  Avatar,
  Button,
  FormIntro,
  FormScreen,
  TextField,
} from '../../../shared/ui';
import type {DisplayNameFormState} from '../hooks/useDisplayNameForm';
import {nameLengthLimits} from '../model/displayName';

interface DisplayNameFormProps {
  form: DisplayNameFormState;
  title: string;
  submitLabel: string;
  onBack: () => void;
}

/** From this length a short counter replaces the hint, leaving room for the name. */
const MIN_COUNTED_LENGTH = 10;

/** A whole form screen, for the first name and for a change of name. */
export function DisplayNameForm({
  form,
  title,
  submitLabel,
  onBack,
}: DisplayNameFormProps): ReactElement {
  const {t} = useTranslation();
  const user = useCurrentUser();
  const photoUri = usePhotoUri(user.id, user.photoId);
  const length = countCharacters(form.text);
  return (
    <FormScreen
      onLeadingPress={onBack}
      action={
        <Button
          label={form.canRetry ? t('common.retry') : submitLabel}
          isDisabled={!form.canSave}
          isLoading={form.isSaving}
          onPress={form.saveName}
        />
      }>
      <FormIntro
        art={
          <Avatar
            id={user.id}
            name={form.text.trim() || '?'}
            imageUri={photoUri}
            size={76}
            style={styles.avatar}
          />
        }
        title={title}
        message={t('signIn.name.message')}
      />
      <TextField
        label={t('signIn.name.label')}
        hint={
          length < MIN_COUNTED_LENGTH
            ? t('signIn.name.hint', nameLengthLimits)
            : t('signIn.name.counter', {length, max: nameLengthLimits.max})
        }
        value={form.text}
        error={form.failure}
        onChangeText={form.changeText}
        onSubmitEditing={form.saveName}
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="done"
        textContentType="nickname"
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  avatar: {boxShadow: `0 0 0 4px ${fixedColors.white}`},
});
