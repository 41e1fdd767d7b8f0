export const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
export const DENIED = { status: 'denied', granted: false, canAskAgain: true };

/** Each response of an Expo permission method, with the state that it stands for. */
export const PERMISSION_CASES = [
  ['granted', GRANTED],
  ['undetermined', { status: 'undetermined', granted: false, canAskAgain: true }],
  ['denied', DENIED],
  ['blocked', { status: 'denied', granted: false, canAskAgain: false }],
];
