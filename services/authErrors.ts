import { FirebaseError } from 'firebase/app';

export type AuthErrorReason =
  | 'wrongCredentials'
  | 'emailInUse'
  | 'invalidEmail'
  | 'weakPassword'
  | 'tooManyAttempts'
  | 'accountDisabled';

const REASONS_BY_CODE: Record<string, AuthErrorReason> = {
  // Production answers the first code where the emulator answers one of the next two.
  'auth/invalid-credential': 'wrongCredentials',
  'auth/user-not-found': 'wrongCredentials',
  'auth/wrong-password': 'wrongCredentials',
  'auth/email-already-in-use': 'emailInUse',
  'auth/invalid-email': 'invalidEmail',
  'auth/weak-password': 'weakPassword',
  'auth/password-does-not-meet-requirements': 'weakPassword',
  'auth/too-many-requests': 'tooManyAttempts',
  'auth/user-disabled': 'accountDisabled',
};

/** Undefined for any error that the member cannot act on, such as a network failure. */
export function getAuthErrorReason(error: unknown): AuthErrorReason | undefined {
  return error instanceof FirebaseError ? REASONS_BY_CODE[error.code] : undefined;
}
