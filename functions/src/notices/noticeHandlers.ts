export const noticeHandlers = {};
