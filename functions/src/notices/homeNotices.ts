import type { NoticeSummary } from '@contract/notices';

type HomeNotices = { notices: NoticeSummary[]; unreadNoticeCount: number };

export async function readHomeNotices(_memberId: string, _now: Date): Promise<HomeNotices> {
  return { notices: [], unreadNoticeCount: 0 };
}
