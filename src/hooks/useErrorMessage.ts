import { RefusedError } from '@services/apiClient';
import { getAuthErrorReason } from '@services/authErrors';

import { useTranslation } from './useTranslation';

/** Returns `getErrorMessage`: the text of a refusal or an Auth error, else "Try again later". */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();

  return function getErrorMessage(error) {
    if (error instanceof RefusedError) return error.details.message;
    const authErrorReason = getAuthErrorReason(error);
    return authErrorReason ? t(`auth.errors.${authErrorReason}`) : t('common.tryAgainLater');
  };
}
