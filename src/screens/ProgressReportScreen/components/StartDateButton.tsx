import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {formatRelativeDate} from '../../../shared/format';
import {sizes, spacing} from '../../../shared/theme';
import {useServerClock} from '../../../shared/time';
import {BottomSheet, Pill, Touchable} from '../../../shared/ui';
import {type StartDateActions, StartDateChoices} from './StartDateChoices';

export function StartDateButton({
  startDate,
  onSelectDate,
  onOpenDialog,
}: StartDateActions & {startDate: string}): ReactElement {
  const {t} = useTranslation();
  const now = useServerClock().now();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const label = t('progress.startDate.current', {
    date: formatRelativeDate(t, startDate, now),
  });

  function handleSelectDate(date: string): void {
    setIsSheetVisible(false);
    onSelectDate(date);
  }

  function handleOpenDialog(): void {
    setIsSheetVisible(false);
    onOpenDialog();
  }

  return (
    <>
      <Touchable
        aria-label={label}
        accessibilityHint={t('progress.startDate.hint')}
        onPress={() => setIsSheetVisible(true)}
        style={styles.button}>
        <Pill tone="stage" size="large" icon="calendar-edit" label={label} />
      </Touchable>
      <BottomSheet
        isVisible={isSheetVisible}
        title={t('progress.startDate.question')}
        gutter="narrow"
        onDismiss={() => setIsSheetVisible(false)}>
        <StartDateChoices
          onSelectDate={handleSelectDate}
          onOpenDialog={handleOpenDialog}
        />
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    alignSelf: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    marginTop: spacing.md,
  },
});
