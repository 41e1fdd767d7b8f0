export const exchangeHandlers = {};
