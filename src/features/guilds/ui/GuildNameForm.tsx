import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {
  Crest,
  GuildCrest,
  type GuildMutation,
  guildNameLengthLimits,
} from '../../../entities/guild';
import type {Guild} from '../../../shared/api';
import {countCharacters} from '../../../shared/format';
import {
  Button,
  DiscardGuard,
  FormIntro,
  FormScreen,
  TextField,
} from '../../../shared/ui';
import {useGuildNameForm} from '../hooks/useGuildNameForm';

interface GuildNameFormProps {
  /** Absent for a new guild. */
  guild?: Guild;
  /** Receives the name. Navigate in an effect on its success, after the form has released its guard. */
  mutation: GuildMutation<string>;
  title: string;
  message: string;
  submitLabel: string;
}

const CREST_SIZE = 72;

/** A whole form screen, whose crest follows the typed name. */
export function GuildNameForm({
  guild,
  mutation,
  title,
  message,
  submitLabel,
}: GuildNameFormProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const form = useGuildNameForm(guild?.name ?? '', mutation);
  return (
    <FormScreen
      onLeadingPress={navigation.goBack}
      action={
        <Button
          label={submitLabel}
          isDisabled={!form.canSubmit}
          isLoading={mutation.isPending}
          onPress={form.submitName}
        />
      }>
      <FormIntro
        art={
          guild ? (
            <GuildCrest
              guild={{id: guild.id, name: form.name}}
              size={CREST_SIZE}
            />
          ) : (
            <Crest name={form.name} size={CREST_SIZE} />
          )
        }
        title={title}
        message={`${t('guilds.name.lengthRule', guildNameLengthLimits)}\n${message}`}
      />
      <TextField
        label={t('guilds.name.label')}
        hint={t('guilds.name.counter', {
          length: countCharacters(form.name),
          max: guildNameLengthLimits.max,
        })}
        value={form.name}
        error={form.failure}
        onChangeText={form.changeName}
        onSubmitEditing={form.submitName}
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus
        enterKeyHint="done"
      />
      <DiscardGuard hasChanges={form.hasChanges} />
    </FormScreen>
  );
}
