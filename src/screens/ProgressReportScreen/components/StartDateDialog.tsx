import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '../../../shared/services';
import {
  fromWallClock,
  toLocalDate,
  toWallClock,
  useServerClock,
} from '../../../shared/time';

interface StartDateDialogProps {
  startDate: string | null;
  onSelectDate: (startDate: string) => void;
  onClose: () => void;
}

export function StartDateDialog({
  startDate,
  onSelectDate,
  onClose,
}: StartDateDialogProps): ReactElement {
  const {t} = useTranslation();
  const {DateTimeDialog} = useServices();
  const now = useServerClock().now();

  function handleConfirm(value: Date): void {
    onSelectDate(toLocalDate(value));
    onClose();
  }

  return (
    <DateTimeDialog
      mode="date"
      title={t('progress.startDate.question')}
      initialValue={fromWallClock(toWallClock(startDate ?? now))}
      // Starting tomorrow puts today's attempts before the date.
      maximumDate={fromWallClock(toWallClock(now).add(1, 'day').endOf('day'))}
      onConfirm={handleConfirm}
      onDismiss={onClose}
    />
  );
}
