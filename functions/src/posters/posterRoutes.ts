import type { AdminRoute } from '../admin/adminRoute';

export const posterRoutes: AdminRoute[] = [];
