import { createOperatorDocument } from './operatorDocument.js';
import { createResultPlugin } from './resultPanel.js';
import { sendOperation } from './sendOperation.js';
import { fetchJson, promptSignIn } from './signIn.js';

const ROLE_TITLES = { town: '町の担当者', shop: '加盟店' };

/** Only in memory, so that closing the tab signs the operator out of a shared computer. */
let session = await promptSignIn();

/** An ID token lasts an hour. Signing in again leaves the operator's entries on the page. */
async function sendAsOperator(url, request) {
  const response = await sendOperation(url, request, session);
  if (response.status !== 401) return response;

  const previousOperatorId = session.operator.id;
  session = await promptSignIn('ログインの有効期限が切れました。もう一度ログインしてください。');
  if (session.operator.id === previousOperatorId) return sendOperation(url, request, session);
  await showWorkspace();
  return response;
}

async function showWorkspace() {
  const { operator } = session;
  window.SwaggerUIBundle({
    dom_id: '#swagger-ui',
    spec: createOperatorDocument(await fetchJson('openapi.json'), operator),
    plugins: [createResultPlugin],
    requestInterceptor: (request) => Object.assign(request, { userFetch: sendAsOperator }),
    docExpansion: operator.role === 'town' ? 'none' : 'list',
    tryItOutEnabled: true,
    defaultModelsExpandDepth: -1,
    // Highlighting the report of a large import would freeze the tab.
    syntaxHighlight: { activated: false },
    validatorUrl: null,
  });
  const accountName = `${operator.email}（${ROLE_TITLES[operator.role]}）`;
  document.getElementById('account-name').textContent = accountName;
  document.getElementById('account').hidden = false;
  document.getElementById('workspace').hidden = false;
}

document.getElementById('sign-out').addEventListener('click', () => location.reload());
await showWorkspace();
