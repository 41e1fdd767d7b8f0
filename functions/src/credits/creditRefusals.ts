import type { RefusalDefinitions } from '@contract/definitions';

export const creditRefusals = {
  purchase_too_small: {
    code: 'failed-precondition',
    ja: '%{yenPerPoint}円未満のお買い物にはポイントが付きません。',
    en: 'A purchase below %{yenPerPoint} yen earns no points.',
  },
  purchase_limit_exceeded: {
    code: 'failed-precondition',
    ja: '1回に付与できるのは %{maxPointsPerPurchase} P までです。金額を確認してください。',
    en: 'One purchase can earn at most %{maxPointsPerPurchase} P. Check the amount.',
  },
  shop_daily_limit_exceeded: {
    code: 'failed-precondition',
    ja: 'お店の1日の上限を超えます。今日付与できるのは、あと %{remainingPoints} P です。',
    en: "This exceeds the shop's daily limit. It can issue %{remainingPoints} P more today.",
  },
  event_already_credited: {
    code: 'already-exists',
    ja: 'この会員には、このイベントのポイントを付与済みです（取引番号 %{transactionNumber}）。',
    en: 'This member already has the points of this event (transaction %{transactionNumber}).',
  },
  member_number_malformed: {
    code: 'invalid-argument',
    ja: '会員番号が正しくありません。10けたの番号を確認してください。',
    en: 'This is not a valid member number. Check its 10 digits.',
  },
  member_number_repeated: {
    code: 'already-exists',
    ja: '同じ会員番号が %{firstLine} 行目にあります。',
    en: 'The same member number is on line %{firstLine}.',
  },
  member_numbers_missing: {
    code: 'invalid-argument',
    ja: 'ファイルに会員番号がありません。「会員番号」の列に、10けたの数字だけを1行に1人ずつ入力してください。',
    en: 'The file has no member numbers. Put one on each line, as 10 plain digits, in a "memberNumber" column.',
  },
  reversal_too_late: {
    code: 'failed-precondition',
    ja: '取り消しができるのは、付与した当日だけです。町の窓口に訂正を依頼してください。',
    en: 'A credit can be reversed only on the day it was made. Ask the town for an adjustment.',
  },
  credit_already_reversed: {
    code: 'already-exists',
    ja: 'このポイントは取り消し済みです。',
    en: 'This credit has already been reversed.',
  },
  credit_already_spent: {
    code: 'failed-precondition',
    ja: 'このポイントはすでに使われたため、取り消せません。町の窓口に訂正を依頼してください。',
    en: 'These points have been spent and cannot be reversed. Ask the town for an adjustment.',
  },
  adjustment_exceeds_credit: {
    code: 'failed-precondition',
    ja: '付与したポイントを超えています。訂正できるのは、あと %{remainingPoints} P です。',
    en: 'This is more than was credited. %{remainingPoints} P can still be corrected.',
  },
  refund_exceeds_payment: {
    code: 'failed-precondition',
    ja: '支払われたポイントを超えています。返金できるのは、あと %{remainingPoints} P です。',
    en: 'This is more than was paid. %{remainingPoints} P can still be refunded.',
  },
} satisfies RefusalDefinitions;
