import type { AdminRoute } from '../admin/adminRoute';

export const operatorRoutes: AdminRoute[] = [];
