/** A shop's QR code holds this prefix followed by its `qrToken`. Printed posters depend on it. */
export const PAYMENT_LINK_PREFIX = 'machikagi://pay/';

/** A notice's link is this prefix followed by its id. */
export const NOTICE_LINK_PREFIX = 'machikagi://notices/';

export const HISTORY_LINK = 'machikagi://history';
