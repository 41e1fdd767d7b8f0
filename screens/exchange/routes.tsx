import type { ReactElement } from 'react';

export const exchangeRoutes: ReactElement = <></>;
