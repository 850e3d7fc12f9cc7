import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Grade} from '../../../../shared/api';
import {useServices} from '../../../../shared/services';
import {defineStyles, useHasLargeText} from '../../../../shared/theme';
import type {RevealedAnswer} from '../../model/answerState';
import {GradeButton} from './GradeButton';

interface GradeRowProps {
  answer: RevealedAnswer;
  onChooseGrade: (grade: Grade) => void;
}

const grades: Grade[] = ['again', 'hard', 'good', 'easy'];

export function GradeRow({answer, onChooseGrade}: GradeRowProps): ReactElement {
  const {t} = useTranslation();
  const {haptics} = useServices();
  const styles = useStyleSheet();
  const hasTwoRows = useHasLargeText();

  function chooseGrade(grade: Grade): void {
    haptics.play('selection');
    onChooseGrade(grade);
  }

  return (
    <View
      role="radiogroup"
      aria-label={t('question.gradePrompt')}
      style={styles.row}>
      {grades.map(grade => (
        <GradeButton
          key={grade}
          grade={grade}
          intervalDays={answer.result.intervalDays[grade]}
          isSelected={grade === answer.grade}
          onPress={() => chooseGrade(grade)}
          style={hasTwoRows ? styles.half : styles.quarter}
        />
      ))}
    </View>
  );
}

const useStyleSheet = defineStyles(({gutter}) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 6,
    paddingTop: 6,
    paddingHorizontal: gutter,
    paddingBottom: gutter,
  },
  quarter: {flexGrow: 1, flexBasis: '20%'},
  half: {flexGrow: 1, flexBasis: '40%'},
}));
