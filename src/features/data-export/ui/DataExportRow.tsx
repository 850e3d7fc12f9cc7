import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';

import {useTheme} from '../../../shared/theme';
import {
  describeFailure,
  ListRow,
  useAnnouncement,
  useSnackbar,
} from '../../../shared/ui';
import {useDataExport} from '../hooks/useDataExport';

export function DataExportRow(): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const showSnackbar = useSnackbar();
  const {mutate: exportData, isPending} = useDataExport();
  const progress = isPending ? t('settings.export.preparing') : undefined;
  useAnnouncement(progress);

  function showFailure(error: Error): void {
    showSnackbar(
      t('settings.export.failed', {advice: describeFailure(t, error).message}),
    );
  }

  function startExport(): void {
    exportData(undefined, {onError: showFailure});
  }

  return (
    <ListRow
      icon="tray-arrow-down"
      tone="success"
      title={t('settings.export.title')}
      detail={progress ?? t('settings.export.detail')}
      trailing={isPending && <ActivityIndicator color={colors.primaryText} />}
      onPress={isPending ? undefined : startExport}
    />
  );
}
