import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import {type ReactElement, useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {useRenameGuild} from '../../entities/guild';
import {GuildLoader, GuildNameForm} from '../../features/guilds';
import type {RootRoutes} from '../../shared/navigation';
import {useSnackbar} from '../../shared/ui';

export function RenameGuildScreen({
  navigation,
  route,
}: NativeStackScreenProps<RootRoutes, 'RenameGuild'>): ReactElement {
  const {guildId} = route.params;
  const {t} = useTranslation();
  const showSnackbar = useSnackbar();
  const renaming = useRenameGuild(guildId);

  useEffect(() => {
    if (renaming.isSuccess) {
      showSnackbar(t('guilds.rename.saved'));
      navigation.goBack();
    }
  }, [navigation, renaming.isSuccess, showSnackbar, t]);

  return (
    <GuildLoader guildId={guildId}>
      {guild => (
        <GuildNameForm
          guild={guild}
          mutation={renaming}
          title={t('guilds.rename.title')}
          message={t('guilds.rename.message')}
          submitLabel={t('common.save')}
        />
      )}
    </GuildLoader>
  );
}
