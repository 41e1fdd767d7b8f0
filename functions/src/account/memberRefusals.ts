import type { RefusalDefinitions } from '@contract/definitions';

export const memberRefusals = {
  member_email_in_use: {
    code: 'already-exists',
    ja: 'このメールアドレスは、ほかのアカウントで使われています。',
    en: 'Another account uses this e-mail address.',
  },
  sign_in_exists: {
    code: 'already-exists',
    ja: 'この会員のログイン情報は残っているため、復元は不要です。',
    en: "This member's sign-in exists, so there is nothing to restore.",
  },
  sign_in_missing: {
    code: 'failed-precondition',
    ja: 'この会員のログイン情報がありません。先に復元してください。',
    en: 'This member has no sign-in. Restore it first.',
  },
} satisfies RefusalDefinitions;
