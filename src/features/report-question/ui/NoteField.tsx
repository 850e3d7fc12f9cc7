import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {TextField} from '../../../shared/ui';

interface NoteFieldProps {
  initialNote: string;
  onChangeNote: (note: string) => void;
}

const MAX_NOTE_LENGTH = 500;

/** Holds its own text: a value passed through the sheet's portal lags a render, which moves the caret. */
export function NoteField({
  initialNote,
  onChangeNote,
}: NoteFieldProps): ReactElement {
  const {t} = useTranslation();
  const [note, setNote] = useState(initialNote);
  return (
    <TextField
      multiline
      label={t('report.note')}
      hint={t('report.noteLength', {
        length: note.length,
        maxLength: MAX_NOTE_LENGTH,
      })}
      maxLength={MAX_NOTE_LENGTH}
      value={note}
      onChangeText={text => {
        setNote(text);
        onChangeNote(text);
      }}
    />
  );
}
