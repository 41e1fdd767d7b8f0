import type { AdminRoute } from '../admin/adminRoute';

export const reportRoutes: AdminRoute[] = [];
