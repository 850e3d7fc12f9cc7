import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import type {Category, PastAttempt} from '../../../shared/api';
import {spacing} from '../../../shared/theme';
import {BottomSheet, Button, ListGroup, Text} from '../../../shared/ui';
import {AttemptExplanation} from './AttemptExplanation';
import {AttemptRow} from './AttemptRow';

interface AttemptListProps {
  category: Category;
  attempts: PastAttempt[];
}

export function AttemptList({
  category,
  attempts,
}: AttemptListProps): ReactElement {
  const {t} = useTranslation();
  const [openAttempt, setOpenAttempt] = useState<PastAttempt | null>(null);
  return (
    <>
      <Text role="heading" variant="subheading" style={styles.title}>
        {t('profile.attempts.title', {count: attempts.length})}
      </Text>
      <ListGroup>
        {attempts.map(attempt => (
          <AttemptRow
            key={attempt.clientId}
            attempt={attempt}
            onPress={() => setOpenAttempt(attempt)}
          />
        ))}
      </ListGroup>
      <BottomSheet
        isVisible={openAttempt !== null}
        onDismiss={() => setOpenAttempt(null)}
        footer={
          <Button
            kind="secondary"
            label={t('common.done')}
            onPress={() => setOpenAttempt(null)}
          />
        }>
        {openAttempt && (
          <AttemptExplanation category={category} attempt={openAttempt} />
        )}
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  title: {marginTop: spacing.sm, marginHorizontal: spacing.xs},
});
