import type { AdminRoute } from '../admin/adminRoute';
import { spotRoutes } from './spotRoutes';

export const questRoutes: AdminRoute[] = [...spotRoutes];
