import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useHasLargeText} from '../../theme';
import {Button} from '../controls/Button';
import {Card} from '../layout/Card';
import {ListRow} from '../layout/ListRow';

interface RetryCardProps {
  title: string;
  detail?: string;
  isRetrying?: boolean;
  onRetry: () => void;
}

/** A failed request on a screen whose other content is still usable. */
export function RetryCard({
  title,
  detail,
  isRetrying,
  onRetry,
}: RetryCardProps): ReactElement {
  const {t} = useTranslation();
  const hasLargeText = useHasLargeText();
  const button = (
    <Button
      kind="ghost"
      label={t('common.retry')}
      isLoading={isRetrying}
      onPress={onRetry}
    />
  );
  return (
    <Card>
      <ListRow
        icon="alert"
        tone="warning"
        title={title}
        detail={detail}
        trailing={!hasLargeText && button}
      />
      {hasLargeText && button}
    </Card>
  );
}
