import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {
  Button,
  Illustration,
  NavBar,
  Screen,
  StateView,
  useAnnouncement,
} from '../../../shared/ui';
import {useGuildNavigation} from '../hooks/useGuildNavigation';

/** Replaces a guild's screen once the user is no longer in the guild. */
export function GuildGoneView({
  hasTabBar = false,
}: {
  hasTabBar?: boolean;
}): ReactElement {
  const {t} = useTranslation();
  const {openGuildList} = useGuildNavigation();
  useAnnouncement(t('guilds.gone.title'));
  return (
    <Screen edges={hasTabBar ? ['top'] : ['top', 'bottom']}>
      <NavBar onLeadingPress={openGuildList} />
      <StateView
        illustration={
          <Illustration
            sprite="locked"
            backgroundSprite="cloud"
            foregroundSprite="key"
          />
        }
        title={t('guilds.gone.title')}
        message={t('guilds.gone.message')}
        actions={
          <Button label={t('guilds.gone.back')} onPress={openGuildList} />
        }
      />
    </Screen>
  );
}
