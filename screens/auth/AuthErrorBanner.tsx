import type { ReactElement } from 'react';

import Banner from '@/components/Banner';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { RefusedError } from '@services/apiClient';
import { getAuthErrorReason } from '@services/authErrors';

import RefusalBanner from './RefusalBanner';
import TownContactButtons from './TownContactButtons';

type AuthErrorBannerProps = { error: Error };

export default function AuthErrorBanner({ error }: AuthErrorBannerProps): ReactElement {
  const getErrorMessage = useErrorMessage();
  if (error instanceof RefusedError) return <RefusalBanner refusal={error.details} />;

  return (
    <Banner tone="danger" message={getErrorMessage(error)}>
      {getAuthErrorReason(error) === 'accountDisabled' && <TownContactButtons />}
    </Banner>
  );
}
