import type { ReactElement } from 'react';

export const payRoutes: ReactElement = <></>;
