import type { AdminRoute } from '../admin/adminRoute';

export const exchangeRoutes: AdminRoute[] = [];
