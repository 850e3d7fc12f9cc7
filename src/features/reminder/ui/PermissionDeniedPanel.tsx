import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useServices} from '../../../shared/services';
import {defineStyles} from '../../../shared/theme';
import {Button, Text, useSnackbar} from '../../../shared/ui';

export function PermissionDeniedPanel(): ReactElement {
  const {t} = useTranslation();
  const {links} = useServices();
  const showSnackbar = useSnackbar();
  const styles = useStyleSheet();

  function openSystemSettings(): void {
    links
      .openSystemSettings()
      .catch(() => showSnackbar(t('reminder.permission.openSettingsFailed')));
  }

  return (
    <View style={styles.panel}>
      <Text variant="small">{t('reminder.permission.deniedMessage')}</Text>
      <Button
        kind="secondary"
        size="small"
        icon="open-in-new"
        label={t('reminder.permission.openSettings')}
        onPress={openSystemSettings}
      />
    </View>
  );
}

const useStyleSheet = defineStyles(({colors, gutter, spacing}) => ({
  panel: {
    gap: spacing.md,
    padding: gutter,
    backgroundColor: colors.warningSoft,
  },
}));
