import type { ReactElement } from 'react';

import { useApiQuery } from '@/hooks/useApiQuery';

import StepsSummaryCard from './health/StepsSummaryCard';
import { useMidnightRefresh } from './useMidnightRefresh';

export default function HomeStepsCard(): ReactElement | null {
  const home = useApiQuery('getHome', {}, { refetchOnMount: false });
  useMidnightRefresh(home);
  return home.data ? <StepsSummaryCard home={home.data} /> : null;
}
