<!doctype html>
<html lang="ja">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>まちかぎ 管理ページ</title>
    <link rel="icon" href="docs/key.svg" />
    <link rel="stylesheet" href="docs/swagger-ui.css" />
    <link rel="stylesheet" href="docs/page.css" />
    <link rel="stylesheet" href="docs/swaggerTheme.css" />
    <script defer src="docs/swagger-ui-bundle.js"></script>
    <script type="module" src="docs/main.js"></script>
  </head>
  <body>
    <header class="page-header">
      <h1><img src="docs/key.svg" alt="" />まちかぎ 管理ページ</h1>
      <div id="account" hidden>
        <span id="account-name"></span>
        <button id="sign-out" type="button">ログアウト</button>
      </div>
    </header>

    <dialog id="sign-in-dialog" aria-labelledby="sign-in-title" closedby="none">
      <img src="docs/town.svg" alt="" />
      <form id="sign-in-form">
        <h2 id="sign-in-title">管理ページにログイン</h2>
        <p>町の担当者と、加盟店のみなさんのためのページです。</p>
        <label
          >メールアドレス<input name="email" inputmode="email" autocomplete="username" required
        /></label>
        <label
          >パスワード<input
            name="password"
            type="password"
            autocomplete="current-password"
            required
        /></label>
        <p id="sign-in-error" role="alert"></p>
        <button id="sign-in-button">ログイン</button>
        <p>パスワードを忘れたときは、町の担当者に連絡してください。</p>
        <a href="openapi.json" lang="en">OpenAPI document for developers</a>
      </form>
    </dialog>

    <main id="workspace" hidden>
      <ol class="instructions">
        <li>したい作業を開く</li>
        <li>欄に入力し、見本の値を書き換える</li>
        <li>「実行」を押して、結果を確かめる</li>
      </ol>
      <div id="swagger-ui"></div>
    </main>
  </body>
</html>
