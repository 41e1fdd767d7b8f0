import type { AdminRoute } from '../admin/adminRoute';
import { itemRoutes } from './itemRoutes';
import { orderRoutes } from './orderRoutes';

export const exchangeRoutes: AdminRoute[] = [...itemRoutes, ...orderRoutes];
