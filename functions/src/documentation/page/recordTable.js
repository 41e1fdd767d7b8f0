const MAX_TABLE_ROWS = 500;

/** The fields that an operator reads most, in column order. The raw response shows the rest. */
const FIELD_TITLES = {
  line: '行',
  action: '操作',
  createdAt: '日時',
  operatorEmail: '担当者',
  transactionNumber: '取引番号',
  pickupCode: '受け取り番号',
  memberNumber: '会員番号',
  maskedMemberNumber: '会員番号',
  name: '名称',
  title: '題名',
  shopName: 'お店',
  itemName: '品名・寄付先',
  sponsorName: '広告主',
  email: 'メールアドレス',
  address: '住所',
  type: '種類',
  role: '役割',
  status: '状態',
  amount: '会員の残高の増減',
  currency: '単位',
  rewardPoints: '付与ポイント',
  pricePoints: '必要ポイント',
  stock: '在庫',
  paymentCount: '支払い件数',
  paymentPoints: '支払い',
  refundPoints: '返金',
  creditCount: '付与件数',
  creditPoints: '付与',
  issuedPoints: '付与',
  correctionPoints: '付与の訂正',
  netPoints: '合計',
  owedYen: '精算額（円）',
  refundablePoints: '返金できる残り',
  deductedPoints: '差し引いたポイント',
  alreadySpentPoints: '使用済みで引けなかったポイント',
  expectedPointsPerKey: 'かぎ 1 本あたりの平均ポイント',
  outstandingPoints: '未使用残高',
  submissionCount: '回答数',
  donationCount: '件数',
  orderCount: '件数',
  points: 'ポイント',
  isBalanced: '残高と履歴が一致',
  mismatchCount: '不一致の件数',
  reason: '理由',
  active: '有効',
  id: 'id',
};

/** The labels of enumerated values, by field. */
const VALUE_LABELS = {
  action: { create: '新規', update: '更新', unchanged: '変更なし' },
  currency: { points: 'ポイント', keys: 'かぎ' },
  role: { town: '町', shop: '加盟店' },
  status: {
    active: '利用中',
    frozen: '停止中',
    scheduled: '予約中',
    published: '公開中',
    withdrawn: '取り下げ',
    awaiting_pickup: '受け渡し待ち',
    handed_over: '受け渡し済み',
    donated: '寄付済み',
  },
  type: {
    payment: '支払い',
    refund: '返金',
    purchase_earn: 'お買い物',
    event_earn: 'イベント',
    adjustment: '訂正',
    survey: 'アンケート',
    lottery_win: '宝箱',
    exchange: 'ポイント交換',
    goods: '商品交換',
    support: '寄付',
  },
};

function formatValue(field, value) {
  if (typeof value === 'boolean') return value ? 'はい' : 'いいえ';
  if (typeof value === 'number') return value.toLocaleString('ja-JP');
  if (field === 'createdAt' && value) {
    return new Date(value).toLocaleString('ja-JP', {
      timeZone: 'Asia/Tokyo',
      dateStyle: 'short',
      timeStyle: 'short',
    });
  }
  return VALUE_LABELS[field]?.[value] ?? value;
}

export function renderRecordTable(createElement, records) {
  const fields = Object.keys(FIELD_TITLES).filter((field) =>
    records.some((record) => typeof (record[field] ?? {}) !== 'object'),
  );
  if (fields.length === 0) return null;

  const renderRow = (tag, getText) =>
    createElement(
      'tr',
      null,
      ...fields.map((field) => createElement(tag, { 'data-field': field }, getText(field))),
    );
  const rows = records
    .slice(0, MAX_TABLE_ROWS)
    .map((record) => renderRow('td', (field) => formatValue(field, record[field])));
  const caption =
    records.length > MAX_TABLE_ROWS &&
    createElement('caption', null, `先頭の ${MAX_TABLE_ROWS} 件`);
  const header = createElement(
    'thead',
    null,
    renderRow('th', (field) => FIELD_TITLES[field]),
  );
  const table = createElement(
    'table',
    null,
    caption,
    header,
    createElement('tbody', null, ...rows),
  );
  return createElement('div', { className: 'record-table' }, table);
}
