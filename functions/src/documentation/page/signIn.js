const dialog = document.getElementById('sign-in-dialog');
const form = document.getElementById('sign-in-form');
const errorText = document.getElementById('sign-in-error');
const submitButton = document.getElementById('sign-in-button');

/** Rejects with the response's JSON as the error's `cause` when the status is not 2xx. */
export async function fetchJson(url, request) {
  const response = await fetch(url, request);
  const body = await response.json();
  if (response.ok) return body;
  throw new Error(`${url} responded with status=${response.status}`, { cause: body });
}

async function signIn(email, password) {
  const { passwordSignInUrl } = await fetchJson('docs/config.json');
  const { idToken } = await fetchJson(passwordSignInUrl, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({
      email: email.normalize('NFKC').trim(),
      password,
      returnSecureToken: true,
    }),
  });
  const headers = { Authorization: `Bearer ${idToken}`, 'Accept-Language': 'ja' };
  return { headers, operator: await fetchJson('v1/me', { headers }) };
}

function getFailureText({ cause }) {
  const authErrorCode = cause?.error?.message ?? '';
  if (cause?.reason === 'role_forbidden' || authErrorCode === 'USER_DISABLED') {
    return 'このアカウントでは管理ページを使えません。町の担当者に連絡してください。';
  }
  if (authErrorCode.startsWith('TOO_MANY_ATTEMPTS')) {
    return 'ログインの失敗が続きました。しばらく待ってからお試しください。';
  }
  if (/EMAIL|PASSWORD|CREDENTIALS/.test(authErrorCode)) {
    return 'メールアドレスかパスワードが違います。';
  }
  return 'ログインできませんでした。通信を確かめて、もう一度お試しください。';
}

async function submitForm() {
  submitButton.disabled = true;
  errorText.textContent = '';
  try {
    return await signIn(form.elements.email.value, form.elements.password.value);
  } catch (error) {
    errorText.textContent = getFailureText(error);
    return undefined;
  } finally {
    submitButton.disabled = false;
  }
}

/** Shows the form until a sign-in succeeds. Resolves with the operator and their request headers. */
export function promptSignIn(message = '') {
  errorText.textContent = message;
  dialog.showModal();
  return new Promise((resolve) => {
    form.onsubmit = async (event) => {
      event.preventDefault();
      const session = await submitForm();
      if (!session) return;
      form.elements.password.value = '';
      dialog.close();
      resolve(session);
    };
  });
}
