import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import {type ReactElement, useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {useCreateGuild} from '../../entities/guild';
import {GuildNameForm} from '../../features/guilds';
import type {RootRoutes} from '../../shared/navigation';

export function CreateGuildScreen({
  navigation,
}: NativeStackScreenProps<RootRoutes, 'CreateGuild'>): ReactElement {
  const {t} = useTranslation();
  const creation = useCreateGuild();
  const guildId = creation.data?.id;

  useEffect(() => {
    if (guildId) {
      navigation.replace('GuildCreated', {guildId});
    }
  }, [guildId, navigation]);

  return (
    <GuildNameForm
      mutation={creation}
      title={t('guilds.create.title')}
      message={t('guilds.create.message')}
      submitLabel={t('guilds.create.submit')}
    />
  );
}
