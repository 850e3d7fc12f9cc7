import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {MAX_GUILD_MEMBERS} from '../../../entities/guild';
import {
  ShareCodeButton,
  useGuildNavigation,
  useStrongestCategory,
} from '../../../features/guilds';
import type {Guild} from '../../../shared/api';
import {spacing} from '../../../shared/theme';
import {Button, CodeDisplay, Text} from '../../../shared/ui';
import {useStyleSheet} from '../styles';

export function InvitationPanel({guild}: {guild: Guild}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyleSheet();
  const insets = useSafeAreaInsets();
  const {openGuild} = useGuildNavigation();
  const strongestCategory = useStrongestCategory();
  return (
    <View
      style={[
        styles.panel,
        {paddingBottom: Math.max(insets.bottom, spacing.md)},
      ]}>
      <View style={styles.titles}>
        <Text role="heading" variant="heading" align="center">
          {t('guilds.created.title')}
        </Text>
        <Text color="textSecondary" align="center">
          {t('guilds.created.message', {max: MAX_GUILD_MEMBERS})}
        </Text>
      </View>
      <CodeDisplay code={guild.code} label={t('guilds.codeLabel')} />
      <View style={styles.buttons}>
        <ShareCodeButton guild={guild} />
        <Button
          kind="secondary"
          label={t('guilds.created.open')}
          onPress={() => openGuild(guild.id, strongestCategory)}
        />
      </View>
    </View>
  );
}
