import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {ErrorView, Screen} from '../../shared/ui';

interface LaunchErrorScreenProps {
  error: Error;
  onRetry: () => void;
}

export function LaunchErrorScreen({
  error,
  onRetry,
}: LaunchErrorScreenProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen>
      <ErrorView
        error={error}
        message={t('errors.accountNotLoaded')}
        onRetry={onRetry}
      />
    </Screen>
  );
}
