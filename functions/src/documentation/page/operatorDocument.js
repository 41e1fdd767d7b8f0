/** The prefilled Idempotency-Key, which `sendOperation` replaces with a real one. */
export const IDEMPOTENCY_MARKER = 'auto';

const PARAMETER_TEXTS = {
  'idempotency-key': '二重処理を防ぐ番号です。auto のままにしてください。',
  id: '一覧に出ている id',
  shopId: 'お店の id',
  dryRun: 'true は確認だけ、false は本当に登録します。',
  limit: '一度に表示する件数',
  cursor: '続きを見るときだけ、前の結果の nextCursor を入れます。',
  date: '日付（例: 2027-04-01）。空欄なら今日です。',
  month: '年月（例: 2027-04）',
  from: '開始日（例: 2027-04-01）',
  to: '終了日（例: 2027-04-30）',
  format: 'csv を選ぶと、Excel で開けるファイルになります。',
  transactionNumber: '取引番号',
  memberNumber: '会員番号（10 桁）',
  pickupCode: '受け取り番号',
  operatorId: '担当者の id',
  targetId: '操作されたデータの id',
};

function getInitialValue(name, path, operator) {
  if (name === 'idempotency-key') return IDEMPOTENCY_MARKER;
  if (name === 'dryRun') return 'true';
  const isShopId = name === 'shopId' || (name === 'id' && path.startsWith('/v1/shops/'));
  return isShopId ? operator.shopIds[0] : undefined;
}

function adaptParameter(parameter, path, operator) {
  const initialValue = getInitialValue(parameter.name, path, operator);
  return {
    ...parameter,
    description: PARAMETER_TEXTS[parameter.name] ?? parameter.description,
    schema: { ...parameter.schema, default: initialValue ?? parameter.schema.default },
  };
}

/** A shop operator gets only the examples that name a shop, where a route has any. */
function adaptRequestBody(requestBody, operator) {
  const content = requestBody?.content['application/json'];
  const shopExamples = Object.entries(content?.examples ?? {}).filter(
    ([, { value }]) => 'shopId' in value,
  );
  if (operator.role === 'town' || shopExamples.length === 0) return requestBody;

  const examples = shopExamples.map(([name, { value }]) => [
    name,
    { value: { ...value, shopId: operator.shopIds[0] } },
  ]);
  return {
    ...requestBody,
    content: { 'application/json': { ...content, examples: Object.fromEntries(examples) } },
  };
}

function adaptOperation(operation, path, operator, tagTitles) {
  return {
    ...operation,
    tags: operation.tags.map((tag) => tagTitles.get(tag) ?? tag),
    summary: operation['x-summary-ja'] ?? operation.summary,
    description: operation['x-description-ja'],
    parameters: operation.parameters?.map((parameter) => adaptParameter(parameter, path, operator)),
    requestBody: adaptRequestBody(operation.requestBody, operator),
  };
}

/** The OpenAPI document in Japanese, with only the routes of `operator` and their shop filled in. */
export function createOperatorDocument(openApiDocument, operator) {
  const tagTitles = new Map(openApiDocument.tags.map((tag) => [tag.name, tag['x-name-ja']]));
  const paths = {};
  const usedTags = new Set();
  for (const [path, operations] of Object.entries(openApiDocument.paths)) {
    for (const [method, operation] of Object.entries(operations)) {
      if (!operation['x-roles'].includes(operator.role)) continue;
      paths[path] = {
        ...paths[path],
        [method]: adaptOperation(operation, path, operator, tagTitles),
      };
      usedTags.add(paths[path][method].tags[0]);
    }
  }
  return {
    ...openApiDocument,
    servers: [{ url: new URL('.', location.href).href.replace(/\/$/, '') }],
    tags: [...tagTitles.values()].filter((name) => usedTags.has(name)).map((name) => ({ name })),
    paths,
  };
}
