import { IDEMPOTENCY_MARKER } from './operatorDocument.js';

const REPEAT_QUESTION =
  '同じ内容をすでに実行しています。\n別の取引として、もう一度実行しますか？\n（「キャンセル」を押すと、前回の結果を表示します）';

/** The latest CSV file or poster page of each request address, as `{ objectUrl, fileName }`. */
export const filesByUrl = new Map();

/**
 * The same request keeps its key, also across a reload, so that a double click or a retry after a
 * lost response moves no points twice. Only the operator can declare it a second transaction.
 */
function getIdempotencyKey(storageKey) {
  const previous = JSON.parse(sessionStorage.getItem(storageKey));
  if (previous && !(previous.hasSucceeded && confirm(REPEAT_QUESTION))) return previous.key;

  const key = crypto.randomUUID();
  sessionStorage.setItem(storageKey, JSON.stringify({ key, hasSucceeded: false }));
  return key;
}

/** Swagger UI's own download decodes the text, which drops the BOM that Excel needs. */
async function storeFile(url, response) {
  const contentType = response.headers.get('Content-Type') ?? '';
  if (!response.ok || contentType.includes('json')) return response;

  URL.revokeObjectURL(filesByUrl.get(url)?.objectUrl);
  const disposition = response.headers.get('Content-Disposition') ?? '';
  filesByUrl.set(url, {
    objectUrl: URL.createObjectURL(
      new Blob([await response.clone().blob()], { type: contentType }),
    ),
    fileName: /filename="(.+?)"/.exec(disposition)?.[1],
  });
  return response;
}

/** A `fetch` for Swagger UI that adds the token and, where the route takes one, the idempotency key. */
export async function sendOperation(url, request, session) {
  const headers = new Headers({ ...request.headers, ...session.headers });
  if (headers.get('Idempotency-Key') !== IDEMPOTENCY_MARKER) {
    return storeFile(url, await fetch(url, { ...request, headers }));
  }
  const storageKey = [session.operator.id, url, request.body.replace(/\s/g, '')].join(' ');
  const key = getIdempotencyKey(storageKey);
  headers.set('Idempotency-Key', key);
  const response = await fetch(url, { ...request, headers });
  if (response.ok) sessionStorage.setItem(storageKey, JSON.stringify({ key, hasSucceeded: true }));
  return response;
}
