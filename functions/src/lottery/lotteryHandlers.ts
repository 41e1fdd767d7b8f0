import { getTreasureBox } from './getTreasureBox';
import { openTreasureBox } from './openTreasureBox';

export const lotteryHandlers = { getTreasureBox, openTreasureBox };
