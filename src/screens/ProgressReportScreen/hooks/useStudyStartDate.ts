import {useQuery, useQueryClient} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {useAccount} from '../../../entities/session';
import type {Category} from '../../../shared/api';
import {useSnackbar} from '../../../shared/ui';

interface StudyStartDate {
  /** YYYY-MM-DD; null if none has been chosen; undefined while it is being read. */
  startDate: string | null | undefined;
  setStartDate: (startDate: string) => void;
}

/** The date on which the user started studying `category`, kept on the device. */
export function useStudyStartDate(category: Category): StudyStartDate {
  const {t} = useTranslation();
  const {storage} = useAccount();
  const queryClient = useQueryClient();
  const showSnackbar = useSnackbar();
  const storageKey = `studyStartDate/${category}`;
  const {data, isLoadingError} = useQuery({
    queryKey: [storageKey],
    queryFn: () => storage.getItem(storageKey),
    staleTime: Infinity,
  });

  function setStartDate(startDate: string): void {
    queryClient.setQueryData([storageKey], startDate);
    storage
      .setItem(storageKey, startDate)
      .catch(() => showSnackbar(t('progress.startDate.saveFailed')));
  }

  return {startDate: isLoadingError ? null : data, setStartDate};
}
