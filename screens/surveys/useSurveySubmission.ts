import { useQueryClient } from '@tanstack/react-query';

import { useApiMutation } from '@/hooks/useApiMutation';
import { playHaptic } from '@/utils/haptics';
import type { CallableResponse } from '@contract/callables';
import type { Answer, Survey } from '@contract/surveys';
import { createIdempotencyKey } from '@services/idempotencyKey';

type SurveySubmission = {
  submitAnswers: (answers: Answer[]) => void;
  isSubmitting: boolean;
  error: Error | null;
};

/** Each attempt has a new key, since the answers may differ. The server accepts only the first. */
export function useSurveySubmission({ id: surveyId, revision }: Survey): SurveySubmission {
  const queryClient = useQueryClient();
  const queryKey = ['getSurvey', { surveyId }];
  const submission = useApiMutation('submitSurvey', {
    invalidates: ['listSurveys'],
    onSuccess: async ({ wallet, rewardPoints }, { answers }) => {
      playHaptic('success');
      // A refresh that began before the submission would bring the form back.
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData<CallableResponse<'getSurvey'>>(
        queryKey,
        (cached) =>
          cached && {
            wallet,
            survey: { ...cached.survey, status: 'answered', rewardPoints, answers },
          },
      );
    },
    onError: () => {
      playHaptic('error');
      // The survey may have closed or changed, or only the response was lost.
      void queryClient.invalidateQueries({ queryKey });
    },
  });

  return {
    submitAnswers: (answers) =>
      submission.mutate({ surveyId, revision, answers, idempotencyKey: createIdempotencyKey() }),
    isSubmitting: submission.isPending,
    error: submission.error,
  };
}
