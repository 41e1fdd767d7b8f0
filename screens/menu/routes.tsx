import type { ReactElement } from 'react';

export const menuRoutes: ReactElement = <></>;
