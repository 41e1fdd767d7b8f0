import type { Locale } from '@contract/primitives';
import { SMS_CODE_LIFETIME_MINUTES, type SmsPurpose } from '@contract/sms';

// Naming the purpose lets a member notice a code that someone else asked for.
const PURPOSE_TEXTS: Record<SmsPurpose, Record<Locale, string>> = {
  signIn: { ja: 'ログイン・本人確認', en: 'sign in or confirm it is you' },
  enable: { ja: 'SMS認証の登録', en: 'turn on SMS verification' },
  disable: { ja: 'SMS認証の解除', en: 'turn off SMS verification' },
};

/** Fits one SMS segment: 70 characters in Japanese, 160 in English. */
export function formatSmsText(code: string, purpose: SmsPurpose, locale: Locale): string {
  const purposeText = PURPOSE_TEXTS[purpose][locale];
  const minutes = SMS_CODE_LIFETIME_MINUTES;
  return locale === 'ja'
    ? `【まちかぎ】確認コード：${code}\n${purposeText}に使います。${minutes}分間有効です。だれにも教えないでください。`
    : `Your Machikagi code is ${code}. Use it within ${minutes} minutes to ${purposeText}. Never share it.`;
}
