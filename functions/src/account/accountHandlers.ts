import { deleteAccount } from './deleteAccount';
import { getAccount } from './getAccount';

export const accountHandlers = { getAccount, deleteAccount };
