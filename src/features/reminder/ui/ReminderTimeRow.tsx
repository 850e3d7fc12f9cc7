import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {joinSentences, useFormatTime} from '../../../shared/format';
import {useServices} from '../../../shared/services';
import {defineStyles} from '../../../shared/theme';
import {ListRow, Text, Touchable} from '../../../shared/ui';
import {parseReminderTime, serializeReminderTime} from '../model/reminderTime';

interface ReminderTimeRowProps {
  /** HH:mm. */
  time: string;
  onChange: (time: string) => void;
}

export function ReminderTimeRow({
  time,
  onChange,
}: ReminderTimeRowProps): ReactElement {
  const {t} = useTranslation();
  const {DateTimeDialog} = useServices();
  const styles = useStyleSheet();
  const formatTime = useFormatTime();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const date = parseReminderTime(time);

  function handleConfirm(chosenDate: Date): void {
    setIsDialogVisible(false);
    onChange(serializeReminderTime(chosenDate));
  }

  return (
    <>
      <Touchable
        aria-label={joinSentences(
          t('reminder.timeDialogTitle'),
          formatTime(date),
        )}
        onPress={() => setIsDialogVisible(true)}>
        <ListRow
          icon="clock-time-seven"
          tone="accent"
          title={t('reminder.time')}
          trailing={
            <View style={styles.chip}>
              <Text variant="strong" color="primaryText">
                {formatTime(date)}
              </Text>
            </View>
          }
        />
      </Touchable>
      {isDialogVisible && (
        <DateTimeDialog
          mode="time"
          title={t('reminder.timeDialogTitle')}
          initialValue={date}
          onConfirm={handleConfirm}
          onDismiss={() => setIsDialogVisible(false)}
        />
      )}
    </>
  );
}

const useStyleSheet = defineStyles(({colors, radii, spacing}) => ({
  chip: {
    paddingHorizontal: spacing.md,
    paddingVertical: 7,
    borderRadius: radii.tile,
    backgroundColor: colors.primarySoft,
  },
}));
