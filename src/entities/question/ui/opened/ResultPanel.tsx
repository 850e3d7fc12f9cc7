import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Grade} from '../../../../shared/api';
import {defineStyles} from '../../../../shared/theme';
import {Entrance, Text} from '../../../../shared/ui';
import type {RevealedAnswer} from '../../model/answerState';
import {GradeRow} from './GradeRow';
import {ReportButton} from './ReportButton';
import {ResultBand} from './ResultBand';
import type {CardLayout} from './useCardLayout';

interface ResultProps {
  answer: RevealedAnswer;
  layout: CardLayout;
  isAnimated: boolean;
  onChooseGrade: (grade: Grade) => void;
  onReport: () => void;
}

/** The band, which holds the report control while the grade prompt's row is hidden. */
function Band({
  answer: {result},
  layout,
  isAnimated,
  onReport,
}: ResultProps): ReactElement {
  return (
    <ResultBand
      result={result}
      isCondensed={layout.isResultPinned}
      isAnimated={isAnimated}
      trailing={
        layout.isAbridged && (
          <ReportButton
            isIconOnly
            color={result.correct ? 'white' : 'textSecondary'}
            onPress={onReport}
          />
        )
      }
    />
  );
}

/** The result below the options. Above a pinned result it holds only the explanation. */
export function ResultPanel(props: ResultProps): ReactElement {
  const {answer, layout, isAnimated, onChooseGrade, onReport} = props;
  const {t} = useTranslation();
  const styles = useStyleSheet();
  return (
    <View
      style={[
        styles.growing,
        answer.result.correct ? styles.correct : styles.wrong,
      ]}>
      <Entrance
        fromOffsetY={24}
        spring="reveal"
        isAnimated={isAnimated}
        style={styles.growing}>
        {!layout.isResultPinned && <Band {...props} />}
        <Text
          variant={layout.isAbridged ? 'small' : 'explanation'}
          style={styles.explanation}>
          {answer.result.explanation}
        </Text>
        {!layout.isAbridged && (
          <View style={styles.promptRow}>
            <Text variant="caption" color="textSecondary" style={styles.prompt}>
              {t('question.gradePrompt')}
            </Text>
            <ReportButton onPress={onReport} />
          </View>
        )}
        {!layout.isResultPinned && (
          <GradeRow answer={answer} onChooseGrade={onChooseGrade} />
        )}
      </Entrance>
    </View>
  );
}

/** The result and grades that stay in view below a scrolling body. */
export function PinnedResult(props: ResultProps): ReactElement {
  const {answer, onChooseGrade} = props;
  const styles = useStyleSheet();
  return (
    <View style={answer.result.correct ? styles.correct : styles.wrong}>
      <Band {...props} />
      <GradeRow answer={answer} onChooseGrade={onChooseGrade} />
    </View>
  );
}

const useStyleSheet = defineStyles(({colors, gutter, spacing}) => ({
  growing: {flexGrow: 1},
  correct: {backgroundColor: colors.successSoft},
  wrong: {backgroundColor: colors.dangerSoft},
  explanation: {
    flexGrow: 1,
    paddingTop: gutter - spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  promptRow: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingHorizontal: spacing.lg,
  },
  prompt: {flex: 1},
}));
