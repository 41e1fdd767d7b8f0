import type { AdminRoute } from '../admin/adminRoute';

export const questRoutes: AdminRoute[] = [];
