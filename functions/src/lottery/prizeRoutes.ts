import type { AdminRoute } from '../admin/adminRoute';

export const prizeRoutes: AdminRoute[] = [];
