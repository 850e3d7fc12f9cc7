import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';

import {isGuildGone, useGuildQuery} from '../../../entities/guild';
import type {Guild} from '../../../shared/api';
import {useTheme} from '../../../shared/theme';
import {ErrorView, NavBar, Screen} from '../../../shared/ui';
import {GuildGoneView} from './GuildGoneView';

interface GuildLoaderProps {
  guildId: string;
  /** The screen's title until the guild has loaded. */
  title?: string;
  /** Replaces the spinner. */
  skeleton?: ReactElement;
  children: (guild: Guild) => ReactElement;
}

/** Renders a screen that needs a guild, or the reason that the guild is missing. */
export function GuildLoader({
  guildId,
  title,
  skeleton = <Spinner />,
  children,
}: GuildLoaderProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {data: guild, error, refetch} = useGuildQuery(guildId);
  if (isGuildGone(error)) {
    return <GuildGoneView />;
  }
  if (guild) {
    return children(guild);
  }
  return (
    <Screen>
      <NavBar title={title} onLeadingPress={navigation.goBack} />
      {error ? (
        <ErrorView
          error={error}
          message={t('guilds.loadFailed')}
          onRetry={refetch}
        />
      ) : (
        skeleton
      )}
    </Screen>
  );
}

function Spinner(): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      size="large"
      color={colors.primaryText}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({
  spinner: {flex: 1},
});
