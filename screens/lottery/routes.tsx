import type { ReactElement } from 'react';

export const lotteryRoutes: ReactElement = <></>;
