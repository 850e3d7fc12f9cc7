import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {useEffect, useRef} from 'react';

import {useApi} from '../../../shared/api';
import {useServices} from '../../../shared/services';
import {fetchDataExport} from '../api/fetchDataExport';

/** Exports the user's data to the share sheet. Unmounting cancels the export. */
export function useDataExport(): UseMutationResult<void, Error, void> {
  const api = useApi();
  const {shareSheet} = useServices();
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  return useMutation({
    mutationFn: async () => {
      const file = await fetchDataExport(api, () => !isMounted.current);
      if (file) {
        await shareSheet.shareFile(file);
      }
    },
  });
}
