import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useProgressReportQuery} from '../../../entities/rating';
import type {Category} from '../../../shared/api';
import {QueryContent, Text} from '../../../shared/ui';
import {useStyleSheet} from '../styles';
import {CardSkeleton} from './CardSkeleton';
import {ChangeCard} from './ChangeCard';
import {NextStepCard} from './NextStepCard';
import {ReportLayout} from './ReportLayout';
import {StartDateButton} from './StartDateButton';
import type {StartDateActions} from './StartDateChoices';
import {TopicSection} from './TopicSection';
import {Verdict} from './Verdict';

interface ReportProps extends StartDateActions {
  category: Category;
  startDate: string;
}

export function Report({
  category,
  startDate,
  ...actions
}: ReportProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyleSheet();
  const reportQuery = useProgressReportQuery(category, startDate);
  return (
    <ReportLayout
      category={category}
      hasRays={reportQuery.data?.verdict === 'improved'}
      header={
        <>
          <StartDateButton startDate={startDate} {...actions} />
          {reportQuery.data && <Verdict report={reportQuery.data} />}
        </>
      }>
      <QueryContent
        query={reportQuery}
        skeleton={<CardSkeleton />}
        errorMessage={t('progress.loadFailed')}>
        {report => (
          <>
            {report.verdict !== 'too_early' && report.change && (
              <ChangeCard verdict={report.verdict} change={report.change} />
            )}
            <NextStepCard
              category={category}
              report={report}
              onPickDate={actions.onOpenDialog}
            />
            <TopicSection category={category} />
            <View style={styles.note}>
              <Text role="heading" variant="overline" color="textSecondary">
                {t('progress.method.title')}
              </Text>
              <Text variant="small" color="textSecondary">
                {t('progress.method.message')}
              </Text>
            </View>
          </>
        )}
      </QueryContent>
    </ReportLayout>
  );
}
