export const lotteryHandlers = {};
