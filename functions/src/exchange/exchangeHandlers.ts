import { createExchange } from './createExchange';
import { getOrder } from './getOrder';
import { listExchangeItems } from './listExchangeItems';
import { listOrders } from './listOrders';

export const exchangeHandlers = { createExchange, getOrder, listExchangeItems, listOrders };
