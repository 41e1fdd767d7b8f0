export const questHandlers = {};
