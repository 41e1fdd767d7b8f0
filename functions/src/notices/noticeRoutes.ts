import type { AdminRoute } from '../admin/adminRoute';

export const noticeRoutes: AdminRoute[] = [];
