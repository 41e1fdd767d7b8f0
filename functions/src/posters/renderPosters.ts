import { PAYMENT_LINK_PREFIX } from '@contract/links';
import escapeHtml from 'escape-html';
import QRCode from 'qrcode';

import type { ShopRecord } from '../shops/shops';
import { POSTER_ARTWORK } from './posterArtwork';
import { POSTER_STYLES } from './posterStyles';

/** The size class at which a name of full-width characters fits the space above the code. */
function getNameSizeClass(name: string): string {
  if (name.length <= 24) return 'short';
  return name.length <= 54 ? 'medium' : 'long';
}

async function renderPoster(shop: ShopRecord, townName: string): Promise<string> {
  // Level Q still scans when a quarter of the code is scuffed or in glare.
  const qrCode = await QRCode.toString(PAYMENT_LINK_PREFIX + shop.qrToken, {
    type: 'svg',
    errorCorrectionLevel: 'Q',
  });
  return `
<section class="sheet"><div class="poster">
  <header>
    <p class="brand"><svg aria-hidden="true"><use href="#key"/></svg>まちかぎ</p>
    <p class="headline">ポイントが使えます</p>
    <svg class="town" aria-hidden="true"><use href="#town"/></svg>
  </header>
  <h1 class="shop-name ${getNameSizeClass(shop.name)}">${escapeHtml(shop.name)}</h1>
  <div class="qr-code" role="img" aria-label="お支払い用のQRコード">${qrCode}</div>
  <p class="token-label">読み取れないときは、この番号を入力してください</p>
  <p class="token" data-qr-token="${shop.qrToken}">${shop.qrToken.replace(/\d{4}(?=\d)/g, '$& ')}</p>
  <ol class="steps">
    <li>アプリでコードを<br>読み取る<small lang="en">Scan the code in the app</small></li>
    <li>使うポイントを<br>入力する<small lang="en">Enter the points</small></li>
    <li>完了画面を<br>お店の人に見せる<small lang="en">Show the screen to staff</small></li>
  </ol>
  <footer>
    <p>1ポイント ＝ 1円</p>
    <p class="location">${escapeHtml(shop.address || townName)}</p>
  </footer>
</div></section>`;
}

/** An HTML document with one A4 page per shop, in pieces so that it can be streamed. */
export async function* renderPosters(
  shops: ShopRecord[],
  townName: string,
): AsyncGenerator<string> {
  yield `<!doctype html>
<html lang="ja">
<head>
<meta charset="utf-8">
<title>まちかぎ お支払いポスター</title>
<style>${POSTER_STYLES}</style>
</head>
<body>
${POSTER_ARTWORK}
<p class="hint">ポスター ${shops.length} 枚。Ctrl + P（Mac は ⌘ + P）で、A4 縦に印刷してください。</p>`;
  for (const shop of shops) yield await renderPoster(shop, townName);
  yield '\n</body>\n</html>\n';
}
