import type { ReactElement } from 'react';

export const questRoutes: ReactElement = <></>;
