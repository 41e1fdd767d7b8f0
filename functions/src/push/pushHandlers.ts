export const pushHandlers = {};
