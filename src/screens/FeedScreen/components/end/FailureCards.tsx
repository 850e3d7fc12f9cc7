import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {NewerFormatError} from '../../../../entities/answer-queue';
import type {Failure} from '../../../../features/feed-session';
import {
  Card,
  ErrorView,
  Illustration,
  Pill,
  StateView,
} from '../../../../shared/ui';

export function PageFailureCard({error, retry}: Failure): ReactElement {
  const {t} = useTranslation();
  return (
    <Card kind="feed" style={styles.card}>
      <ErrorView error={error} message={t('feed.loadFailed')} onRetry={retry}>
        <Pill
          tone="success"
          icon="shield-check"
          label={t('feed.answersSaved')}
        />
      </ErrorView>
    </Card>
  );
}

export function StorageFailureCard({error, retry}: Failure): ReactElement {
  const {t} = useTranslation();
  return (
    <Card kind="feed" style={styles.card}>
      {error instanceof NewerFormatError ? (
        <StateView
          illustration={
            <Illustration sprite="package" foregroundSprite="locked" />
          }
          title={t('offline.newerFormat.title')}
          message={t('offline.newerFormat.message')}
        />
      ) : (
        <ErrorView
          error={error}
          message={t('offline.readFailed')}
          onRetry={retry}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flex: 1},
});
