import { lotteryResultSchema } from '@contract/lottery';

import type { Handler } from '../core/callContext';
import { Refusal } from '../core/refusal';
import { runLedgerOperation } from '../ledger/ledger';
import { drawPrize } from './drawPrize';
import { prizeTableRef } from './prizeTable';

export const openTreasureBox: Handler<'openTreasureBox'> = (input, context) =>
  runLedgerOperation({
    name: 'openTreasureBox',
    input,
    idempotencyKey: input.idempotencyKey,
    actor: { caller: context.caller },
    now: context.now,
    refs: { prizeTable: prizeTableRef },
    resultSchema: lotteryResultSchema,
    apply({ documents: { prizeTable }, appendRow }) {
      if (!prizeTable) throw new Refusal('no_prize_table', 'The town has no prize table');
      if (input.prizeTableId !== undefined && input.prizeTableId !== prizeTable.id) {
        const message = `prizeTableId=${input.prizeTableId}, expected ${prizeTable.id}`;
        throw new Refusal('odds_changed', message);
      }

      appendRow({ currency: 'keys', type: 'lottery_spend', amount: -1, refId: prizeTable.id });
      const prize = drawPrize(prizeTable.prizes, context.generateRandomInt);
      if (prize.points > 0) {
        appendRow({
          currency: 'points',
          type: 'lottery_win',
          amount: prize.points,
          refId: prize.id,
        });
      }
      return { prizePoints: prize.points };
    },
  });
