import {useMutation, type UseMutationResult} from '@tanstack/react-query';

import {getErrorCode, type ReportRequest, useApi} from '../../../shared/api';

type ReportOutcome = 'sent' | 'alreadySent';

export function useReportQuestion(
  questionId: string,
): UseMutationResult<ReportOutcome, Error, ReportRequest> {
  const api = useApi();
  return useMutation({
    mutationFn: async body => {
      try {
        await api.POST('/questions/{questionId}/reports', {
          params: {path: {questionId}},
          body,
        });
        return 'sent';
      } catch (error) {
        if (getErrorCode(error) === 'already_reported') {
          return 'alreadySent';
        }
        throw error;
      }
    },
  });
}
