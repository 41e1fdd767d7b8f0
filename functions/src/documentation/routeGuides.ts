import type { AdminRoute } from '../admin/adminRoute';
import { contentGuides } from './contentGuides';
import type { RouteGuide, RouteGuides } from './guideHelpers';
import { pointGuides } from './pointGuides';
import { supportGuides } from './supportGuides';

/** In the order of the page: the daily work comes first. */
export const TAG_TITLES: Record<string, string> = {
  Credits: 'ポイントの付与',
  Payments: '支払いと返金',
  Settlement: '月ごとの精算',
  Shops: 'お店',
  Posters: 'ポスター',
  Events: 'イベント',
  Notices: 'お知らせ',
  Surveys: 'アンケート',
  Quests: 'クエストと宝箱',
  Exchange: '交換と寄付',
  Members: '会員のサポート',
  Reports: '集計',
  'Audit log': '操作の記録',
  Operators: '担当者',
  Settings: '町の設定',
};

const routeGuides: RouteGuides = { ...pointGuides, ...contentGuides, ...supportGuides };

export function getRouteGuide({ method, path }: AdminRoute): RouteGuide | undefined {
  return routeGuides[`${method.toUpperCase()} ${path}`];
}
