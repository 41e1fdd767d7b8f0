import { getAdminUrl } from '@dev/client/admin';

export async function submitSignIn(page, { email, password }) {
  await page.getByLabel('メールアドレス').fill(email);
  await page.getByLabel('パスワード').fill(password);
  await page.getByRole('button', { name: 'ログイン' }).click();
}

export async function signInOnAdminPage(page, login) {
  await page.goto(getAdminUrl('/docs'));
  await submitSignIn(page, login);
  await page.locator('.opblock-tag').first().waitFor();
}

/** Opens the operation titled `title` in the section `tag`, and returns its controls. */
export async function openOperation(page, tag, title) {
  const section = page.locator(`.opblock-tag[data-tag="${tag}"]`);
  if ((await section.getAttribute('data-is-open')) === 'false') await section.click();
  const block = page.locator('.opblock', { has: page.getByText(title, { exact: true }) });
  await block.getByText(title, { exact: true }).click();

  return {
    block,
    result: block.getByRole('status'),
    fillParameter: (name, value) => block.locator(`[data-param-name="${name}"] input`).fill(value),
    selectParameter: (name, value) =>
      block.locator(`[data-param-name="${name}"] select`).selectOption(value),
    chooseFile: (buffer) =>
      block
        .locator('input[type=file]')
        .setInputFiles({ name: 'list.csv', mimeType: 'text/csv', buffer }),
    /** Changes some fields of the prefilled example, as an operator does. */
    async editBody(changes) {
      const editor = block.locator('textarea');
      await editor.fill(
        JSON.stringify({ ...JSON.parse(await editor.inputValue()), ...changes }, null, 2),
      );
    },
    /** Resolves when the page has shown the outcome of the request. */
    async execute() {
      const request = page.waitForRequest(/\/v1\//);
      await block.getByRole('button', { name: '実行' }).click();
      await (await request).response();
      await block.locator('.loading').waitFor({ state: 'detached' });
    },
  };
}
