import type { AdminRoute } from '../admin/adminRoute';

export const memberRoutes: AdminRoute[] = [];
