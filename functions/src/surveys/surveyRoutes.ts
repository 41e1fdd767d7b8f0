import type { AdminRoute } from '../admin/adminRoute';

export const surveyRoutes: AdminRoute[] = [];
