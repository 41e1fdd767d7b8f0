import type { ReactElement } from 'react';

export const surveyRoutes: ReactElement = <></>;
