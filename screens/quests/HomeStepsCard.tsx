import type { ReactElement } from 'react';

import { useApiQuery } from '@/hooks/useApiQuery';

import StepsSummaryCard from './health/StepsSummaryCard';
import { useMidnightRefresh } from './useMidnightRefresh';

export default function HomeStepsCard(): ReactElement | null {
  const query = useApiQuery('getHome', {}, { refetchOnMount: false });
  useMidnightRefresh(query);
  return query.data ? <StepsSummaryCard home={query.data} /> : null;
}
