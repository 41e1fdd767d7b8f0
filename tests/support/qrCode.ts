import jsQR from 'jsqr';
import { PNG } from 'pngjs';

/** The text of the QR code that a Playwright locator shows on screen. */
export async function decodeQrCode(locator) {
  const { data, width, height } = PNG.sync.read(await locator.screenshot());
  return jsQR(new Uint8ClampedArray(data), width, height)?.data;
}
