import type { ReactElement } from 'react';

export const shopRoutes: ReactElement = <></>;
