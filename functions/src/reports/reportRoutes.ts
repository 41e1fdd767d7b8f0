import type { AdminRoute } from '../admin/adminRoute';
import { auditLogRoute } from './auditLogRoute';
import { exchangeReportRoutes } from './exchangeReports';
import { pointsReportRoute } from './pointsReport';
import { reconciliationRoute } from './reconciliation';
import { settlementRoutes } from './settlementRoutes';
import { surveyReportRoute } from './surveyReport';

export const reportRoutes: AdminRoute[] = [
  ...settlementRoutes,
  pointsReportRoute,
  ...exchangeReportRoutes,
  surveyReportRoute,
  reconciliationRoute,
  auditLogRoute,
];
