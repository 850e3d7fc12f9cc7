import type {ReactElement} from 'react';
import type {FallbackProps} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';

import {Button, Illustration, Screen, StateView} from '../../shared/ui';

export function CrashScreen({resetErrorBoundary}: FallbackProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen>
      <StateView
        illustration={
          <Illustration sprite="hammer-and-wrench" foregroundSprite="warning" />
        }
        title={t('errors.crash.title')}
        message={t('errors.crash.message')}
        actions={
          <Button
            label={t('errors.crash.restart')}
            icon="restart"
            onPress={resetErrorBoundary}
          />
        }
      />
    </Screen>
  );
}
