import type { ExchangeItem, ItemKind } from '@contract/exchange';

/** The refusal that the server would give, or null if the member can have the item. */
export function findItemProblem(
  item: ExchangeItem,
  balance: number,
): 'item_sold_out' | 'insufficient_points' | null {
  if (item.stock === 0) return 'item_sold_out';
  return item.pricePoints > balance ? 'insufficient_points' : null;
}

/** The prefix of the translation keys that differ between a donation and an order. */
export function getTranslationScope(kind: ItemKind): 'exchange.donation' | 'exchange.order' {
  return kind === 'support' ? 'exchange.donation' : 'exchange.order';
}
