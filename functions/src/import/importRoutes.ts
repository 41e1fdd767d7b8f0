import type { AdminRoute } from '../admin/adminRoute';

export const importRoutes: AdminRoute[] = [];
