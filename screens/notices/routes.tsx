import type { ReactElement } from 'react';

export const noticeRoutes: ReactElement = <></>;
