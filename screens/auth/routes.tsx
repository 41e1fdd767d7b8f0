import type { ReactElement } from 'react';

export const authRoutes: ReactElement = <></>;
