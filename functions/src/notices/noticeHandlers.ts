import { listNotices } from './listNotices';
import { markAllNoticesRead } from './markAllNoticesRead';
import { openNotice } from './openNotice';

export const noticeHandlers = { listNotices, markAllNoticesRead, openNotice };
