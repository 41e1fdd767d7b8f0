import { memberRoutes } from '../account/memberRoutes';
import { creditRoutes } from '../credits/creditRoutes';
import { eventRoutes } from '../events/eventRoutes';
import { itemRoutes } from '../exchange/itemRoutes';
import { orderRoutes } from '../exchange/orderRoutes';
import { importRoutes } from '../import/importRoutes';
import { prizeRoutes } from '../lottery/prizeRoutes';
import { noticeRoutes } from '../notices/noticeRoutes';
import { operatorRoutes } from '../operators/operatorRoutes';
import { posterRoutes } from '../posters/posterRoutes';
import { questRoutes } from '../quests/questRoutes';
import { reportRoutes } from '../reports/reportRoutes';
import { shopRoutes } from '../shops/shopRoutes';
import { surveyRoutes } from '../surveys/surveyRoutes';
import { settingsRoutes } from '../town/settingsRoutes';
import type { AdminRoute } from './adminRoute';

/** The first match wins, so a fixed path such as `/v1/shops/import` precedes `/v1/shops/:id`. */
export const adminRoutes: AdminRoute[] = [
  ...importRoutes,
  ...posterRoutes,
  ...shopRoutes,
  ...eventRoutes,
  ...noticeRoutes,
  ...surveyRoutes,
  ...questRoutes,
  ...prizeRoutes,
  ...itemRoutes,
  ...orderRoutes,
  ...creditRoutes,
  ...reportRoutes,
  ...memberRoutes,
  ...operatorRoutes,
  ...settingsRoutes,
];
