import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Card} from '../layout/Card';
import {describeFailure} from './describeFailure';
import {ErrorView} from './ErrorView';
import {RetryCard} from './RetryCard';

interface QueryContentProps<Data> {
  query: UseQueryResult<Data>;
  skeleton: ReactElement;
  /** What failed, such as "We couldn’t load your ratings." */
  errorMessage: string;
  children: (data: Data) => ReactNode;
}

/** A query's states in a column of cards. Data stays visible when a refetch fails. */
export function QueryContent<Data>({
  query,
  skeleton,
  errorMessage,
  children,
}: QueryContentProps<Data>): ReactElement {
  const {t} = useTranslation();
  const {data, error, isFetching, refetch} = query;
  if (data === undefined) {
    return error ? (
      <Card style={styles.errorCard}>
        <ErrorView error={error} message={errorMessage} onRetry={refetch} />
      </Card>
    ) : (
      skeleton
    );
  }
  return (
    <>
      {error && (
        <RetryCard
          title={describeFailure(t, error).title}
          detail={t('common.staleData')}
          isRetrying={isFetching}
          onRetry={refetch}
        />
      )}
      {children(data)}
    </>
  );
}

const styles = StyleSheet.create({
  errorCard: {flexGrow: 1},
});
