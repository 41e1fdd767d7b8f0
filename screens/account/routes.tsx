import type { ReactElement } from 'react';

export const accountRoutes: ReactElement = <></>;
