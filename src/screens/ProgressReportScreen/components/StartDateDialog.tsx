import dayjs from 'dayjs';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '../../../shared/services';
import {toLocalDate, useServerClock} from '../../../shared/time';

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
      initialValue={dayjs(startDate ?? now).toDate()}
      // Starting tomorrow puts today's attempts before the date.
      maximumDate={dayjs(now).add(1, 'day').endOf('day').toDate()}
      onConfirm={handleConfirm}
      onDismiss={onClose}
    />
  );
}
