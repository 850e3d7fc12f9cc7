import dayjs from 'dayjs';
import customParseFormat from 'dayjs/plugin/customParseFormat';
import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import type {DateTimeDialogProps} from '../../src/shared/services';
import {spacing} from '../../src/shared/theme';
import {BottomSheet, Button, TextField} from '../../src/shared/ui';

dayjs.extend(customParseFormat);

const FIELDS = {
  date: {label: 'Date', format: 'YYYY-MM-DD'},
  time: {label: 'Time', format: 'HH:mm'},
};

/** Stands in for the native picker with a text field. */
export function FakeDateTimeDialog(props: DateTimeDialogProps): ReactElement {
  return (
    <BottomSheet isVisible title={props.title} onDismiss={props.onDismiss}>
      <DateTimeForm {...props} />
    </BottomSheet>
  );
}

function DateTimeForm({
  mode,
  initialValue,
  onConfirm,
}: DateTimeDialogProps): ReactElement {
  const {label, format} = FIELDS[mode];
  const [text, setText] = useState(dayjs(initialValue).format(format));
  const value = dayjs(text, format, true);
  return (
    <View style={styles.form}>
      <TextField
        label={label}
        hint={format}
        value={text}
        onChangeText={setText}
      />
      <Button
        label="Done"
        isDisabled={!value.isValid()}
        onPress={() => onConfirm(value.toDate())}
      />
    </View>
  );
}

const styles = StyleSheet.create({form: {gap: spacing.lg}});
