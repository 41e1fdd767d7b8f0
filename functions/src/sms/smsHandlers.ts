export const smsHandlers = {};
