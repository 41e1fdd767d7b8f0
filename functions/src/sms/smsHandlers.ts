import { smsDisable } from './smsDisable';
import { smsStart } from './smsStart';
import { smsVerify } from './smsVerify';

export const smsHandlers = { smsStart, smsVerify, smsDisable };
