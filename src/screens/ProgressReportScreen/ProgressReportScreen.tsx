import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import {type ReactElement, useState} from 'react';

import type {RootRoutes} from '../../shared/navigation';
import {Screen} from '../../shared/ui';
import {Report} from './components/Report';
import {StartDateDialog} from './components/StartDateDialog';
import {StartDatePrompt} from './components/StartDatePrompt';
import {useStudyStartDate} from './hooks/useStudyStartDate';

export function ProgressReportScreen({
  route,
}: NativeStackScreenProps<RootRoutes, 'ProgressReport'>): ReactElement {
  const {category} = route.params;
  const {startDate, setStartDate} = useStudyStartDate(category);
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const startDateActions = {
    onSelectDate: setStartDate,
    onOpenDialog: () => setIsDialogVisible(true),
  };

  if (startDate === undefined) {
    return <Screen background="stage" />;
  }
  return (
    <>
      {startDate === null ? (
        <StartDatePrompt category={category} {...startDateActions} />
      ) : (
        // The key scrolls the report of a new date to its verdict.
        <Report
          key={startDate}
          category={category}
          startDate={startDate}
          {...startDateActions}
        />
      )}
      {isDialogVisible && (
        <StartDateDialog
          startDate={startDate}
          onSelectDate={setStartDate}
          onClose={() => setIsDialogVisible(false)}
        />
      )}
    </>
  );
}
