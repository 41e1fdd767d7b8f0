import jsQR from 'jsqr';
import { PNG } from 'pngjs';

/** The text of the QR code that a Playwright locator shows on screen. */
export async function decodeQrCode(locator) {
  const { data, width, height } = PNG.sync.read(await locator.screenshot());
  return jsQR(new Uint8ClampedArray(data), width, height)?.data;
}

/** The text of the QR code that `QrCode` draws with `pathData`, one square for each dark module. */
export function decodeQrPath(pathData) {
  const [imageSize, moduleSize, margin] = [200, 4, 16];
  const pixels = new Uint8ClampedArray(imageSize * imageSize * 4).fill(255);
  for (const [, column, row] of pathData.matchAll(/M(\d+) (\d+)h1v1h-1z/g)) {
    const left = margin + column * moduleSize;
    const top = margin + row * moduleSize;
    for (let y = top; y < top + moduleSize; y += 1) {
      pixels.fill(0, (y * imageSize + left) * 4, (y * imageSize + left + moduleSize) * 4);
    }
  }
  return jsQR(pixels, imageSize, imageSize)?.data;
}
