import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {PlayCategoryButton} from '../../../features/play-category';
import type {Category, ProgressReport} from '../../../shared/api';
import {Button, Card, Sprite, type SpriteName, Text} from '../../../shared/ui';
import {getNextStep, type NextStep} from '../model/nextStep';
import {useStyleSheet} from '../styles';

const stepSprites: Record<NextStep['kind'], SpriteName> = {
  improved: 'trophy',
  no_clear_change: 'magnifying-glass-tilted-left',
  dropped: 'books',
  answerMore: 'seedling',
  pickLaterDate: 'calendar',
  setBaseline: 'triangular-flag',
};

interface NextStepCardProps {
  category: Category;
  report: ProgressReport;
  onPickDate: () => void;
}

export function NextStepCard({
  category,
  report,
  onPickDate,
}: NextStepCardProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyleSheet();
  const {kind, answerCount} = getNextStep(report);
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Sprite name={stepSprites[kind]} size={44} />
        <View style={styles.rowTexts}>
          <Text role="heading" variant="overline" color="textSecondary">
            {t('progress.nextStep.label')}
          </Text>
          <Text variant="subheading">
            {t(`progress.nextStep.${kind}.title`, {count: answerCount})}
          </Text>
        </View>
      </View>
      <Text variant="small" color="textSecondary">
        {t(`progress.nextStep.${kind}.message`, {count: answerCount})}
      </Text>
      {kind === 'pickLaterDate' ? (
        <Button
          icon="calendar-edit"
          label={t('progress.nextStep.pickLaterDate.action')}
          onPress={onPickDate}
        />
      ) : (
        <PlayCategoryButton category={category} />
      )}
    </Card>
  );
}
