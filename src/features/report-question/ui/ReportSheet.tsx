import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {ReportReason} from '../../../shared/api';
import {
  BottomSheet,
  Button,
  describeFailure,
  Notice,
  useSnackbar,
} from '../../../shared/ui';
import {useReportQuestion} from '../api/useReportQuestion';
import {NoteField} from './NoteField';
import {ReasonPicker} from './ReasonPicker';

interface ReportSheetProps {
  questionId: string;
  isVisible: boolean;
  onDismiss: () => void;
}

/** The draft survives a dismissal, so give each question's sheet its own key. */
export function ReportSheet({
  questionId,
  isVisible,
  onDismiss,
}: ReportSheetProps): ReactElement {
  const {t} = useTranslation();
  const showSnackbar = useSnackbar();
  const {mutate, error, isPending} = useReportQuestion(questionId);
  const [reason, setReason] = useState<ReportReason | null>(null);
  const [note, setNote] = useState('');

  function sendReport(): void {
    if (reason === null) {
      return;
    }
    mutate(
      {reason, note: note.trim() || undefined},
      {
        onSuccess: outcome => {
          onDismiss();
          showSnackbar(t(`report.${outcome}`));
        },
      },
    );
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      onDismiss={onDismiss}
      title={t('report.title')}
      footer={
        <>
          {error && <Notice tone="danger" {...describeFailure(t, error)} />}
          <Button
            label={t('report.send')}
            isDisabled={reason === null}
            isLoading={isPending}
            onPress={sendReport}
          />
        </>
      }>
      <ReasonPicker selectedReason={reason} onSelect={setReason} />
      <NoteField initialNote={note} onChangeNote={setNote} />
    </BottomSheet>
  );
}
