import DateTimePicker from '@react-native-community/datetimepicker';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Modal, Portal} from 'react-native-paper';
import type {DateTimeDialogProps} from '../../shared/services';
import {defineStyles} from '../../shared/theme';
import {Button, Text} from '../../shared/ui';

/**
 * The iOS picker is an inline view, so a dialog supplies its title and buttons.
 * A bottom sheet's drag gesture would compete with the wheels.
 */
export function IosDateTimeDialog({
  title,
  initialValue,
  onConfirm,
  onDismiss,
  ...pickerProps
}: DateTimeDialogProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyleSheet();
  const [value, setValue] = useState(initialValue);
  return (
    <Portal>
      <Modal
        visible
        overlayAccessibilityLabel={t('common.dismiss')}
        contentContainerStyle={styles.dialog}
        onDismiss={onDismiss}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <DateTimePicker
          {...pickerProps}
          accessibilityLabel={title}
          display="spinner"
          value={value}
          style={styles.picker}
          onValueChange={(_event, selectedValue) => setValue(selectedValue)}
        />
        <View style={styles.actions}>
          <Button
            kind="secondary"
            label={t('common.cancel')}
            style={styles.action}
            onPress={onDismiss}
          />
          <Button
            label={t('common.done')}
            style={styles.action}
            onPress={() => onConfirm(value)}
          />
        </View>
      </Modal>
    </Portal>
  );
}

const useStyleSheet = defineStyles(
  ({colors, formGutter, gutter, radii, spacing}) => ({
    dialog: {
      gap: spacing.sm,
      marginHorizontal: gutter,
      padding: formGutter,
      borderRadius: radii.sheet,
      backgroundColor: colors.surface,
    },
    picker: {alignSelf: 'center'},
    actions: {flexDirection: 'row', gap: spacing.md},
    action: {flex: 1},
  }),
);
