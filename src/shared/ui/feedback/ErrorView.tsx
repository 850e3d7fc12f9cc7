import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../controls/Button';
import {Illustration} from '../graphics/Illustration';
import {
  describeFailure,
  getFailureKind,
  type FailureKind,
} from './describeFailure';
import {StateView, type StateViewProps} from './StateView';
import {useAnnouncement} from './useAnnouncement';

interface ErrorViewProps extends Pick<StateViewProps, 'style' | 'children'> {
  error: unknown;
  onRetry: () => void;
  /** What failed, such as "We couldn’t load your guilds." */
  message?: string;
}

const illustrations: Record<FailureKind, ReactElement> = {
  timeout: (
    <Illustration
      sprite="satellite-antenna"
      backgroundSprite="cloud"
      foregroundSprite="hourglass-done"
    />
  ),
  offline: (
    <Illustration
      sprite="satellite-antenna"
      backgroundSprite="cloud"
      foregroundSprite="warning"
    />
  ),
  rateLimited: (
    <Illustration sprite="hourglass-done" backgroundSprite="cloud" />
  ),
  other: (
    <Illustration
      sprite="hammer-and-wrench"
      backgroundSprite="cloud"
      foregroundSprite="warning"
    />
  ),
};

export function ErrorView({
  error,
  onRetry,
  message,
  ...stateViewProps
}: ErrorViewProps): ReactElement {
  const {t} = useTranslation();
  const failure = describeFailure(t, error);
  useAnnouncement(failure.title);
  return (
    <StateView
      illustration={illustrations[getFailureKind(error)]}
      title={failure.title}
      message={message ? `${message}\n${failure.message}` : failure.message}
      actions={
        <Button label={t('common.retry')} icon="refresh" onPress={onRetry} />
      }
      {...stateViewProps}
    />
  );
}
