import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import {type ReactElement, useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {useGuildQuery, useRenameGuild} from '../../entities/guild';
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
  const savedName = useGuildQuery(guildId).data?.name;
  // After a lost response, the refetched guild shows that the request succeeded.
  const isRenamed =
    renaming.isSuccess ||
    (renaming.isError && savedName === renaming.variables);

  useEffect(() => {
    if (isRenamed) {
      showSnackbar(t('guilds.rename.saved'));
      navigation.goBack();
    }
  }, [isRenamed, navigation, showSnackbar, t]);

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
