import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {BottomSheet, Button, Text} from '../../../shared/ui';
import {useLicensesStyles} from '../styles';

export interface LicenseNotice {
  name: string;
  /** Paragraphs, separated by an empty line. */
  text: string;
}

interface LicenseSheetProps {
  /** Null closes the sheet. */
  notice: LicenseNotice | null;
  onDismiss: () => void;
}

export function LicenseSheet({
  notice,
  onDismiss,
}: LicenseSheetProps): ReactElement {
  const {t} = useTranslation();
  const styles = useLicensesStyles();
  return (
    <BottomSheet
      isVisible={notice !== null}
      onDismiss={onDismiss}
      title={notice?.name}
      footer={
        <Button kind="secondary" label={t('common.done')} onPress={onDismiss} />
      }>
      {notice?.text.split('\n\n').map((paragraph, index) => (
        <Text key={index} variant="small" style={styles.paragraph}>
          {paragraph}
        </Text>
      ))}
    </BottomSheet>
  );
}
