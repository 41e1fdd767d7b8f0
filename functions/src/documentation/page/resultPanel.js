import { renderRecordTable } from './recordTable.js';
import { filesByUrl } from './sendOperation.js';

const UNKNOWN_OUTCOME =
  '結果を確認できませんでした。内容を変えずに、もう一度「実行」を押してください。ポイントが二重に動くことはありません。';

function parseBody(response) {
  const isJson = String(response.getIn(['headers', 'content-type'])).includes('json');
  return isJson ? JSON.parse(response.get('text')) : {};
}

function getHeadline(status, body) {
  if (!status || status >= 500) return UNKNOWN_OUTCOME;
  if (status >= 400) {
    return (
      body.message ??
      '入力の書き方が正しくありません。" や , が半角でそろっているか確かめてください。'
    );
  }
  if (body.lines) {
    return `付与 ${body.creditedCount} 件、付与済み・重複 ${body.skippedCount} 件、誤り ${body.refusedCount} 件`;
  }
  if (body.records?.length === 0) return '当てはまるデータはありません。';
  if (body.nextCursor)
    return `続きがあります。cursor に ${body.nextCursor} を入れて実行してください。`;
  if (body.dryRun === undefined) return '完了しました。';
  const { create, update, unchanged } = body.counts;
  const counts = `新規 ${create} 件、更新 ${update} 件、変更なし ${unchanged} 件`;
  return body.dryRun ? `確認だけで、まだ登録していません。${counts}` : `登録しました。${counts}`;
}

/** Unchanged rows would hide what an import changes. */
function getTableRecords(body) {
  return (
    body.records?.filter((record) => record.action !== 'unchanged') ?? [{ ...body, ...body.wallet }]
  );
}

function renderFileLink(createElement, { objectUrl, fileName }) {
  return fileName
    ? createElement('a', { href: objectUrl, download: fileName }, 'CSV を保存')
    : createElement('a', { href: objectUrl, target: '_blank' }, 'ポスターを開く');
}

function renderLineMessages(createElement, { errors = [], warnings = [], lines = [] }) {
  const refusedLines = lines.filter((line) => line.status === 'refused');
  const items = [...errors, ...warnings, ...refusedLines].map(({ line, message }, index) =>
    createElement('li', { key: index }, `${line} 行目: ${message}`),
  );
  return items.length > 0 && createElement('ul', null, items);
}

/** A Swagger UI plugin that states the outcome in Japanese above the raw response. */
export function createResultPlugin({ React }) {
  const { createElement, Fragment } = React;
  return {
    wrapComponents: {
      liveResponse: (RawResponse) =>
        function ResultPanel(props) {
          const { response } = props;
          const status = response.get('status');
          const body = parseBody(response);
          const isSuccess = status >= 200 && status < 300;
          const file = isSuccess && filesByUrl.get(response.get('url'));
          const panel = createElement(
            'div',
            { className: `result ${isSuccess ? 'success' : 'failure'}`, role: 'status' },
            createElement('strong', null, getHeadline(status, body)),
            file && renderFileLink(createElement, file),
            renderLineMessages(createElement, body),
          );
          if (file) return panel;
          return createElement(
            Fragment,
            null,
            panel,
            isSuccess && body.totals && renderRecordTable(createElement, [body.totals]),
            isSuccess && renderRecordTable(createElement, getTableRecords(body)),
            createElement(
              'details',
              null,
              createElement('summary', null, 'すべての項目を見る'),
              createElement(RawResponse, props),
            ),
          );
        },
    },
  };
}
