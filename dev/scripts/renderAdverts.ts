// Records dev/media/adverts.html as the demo town's advert clips. Needs ffmpeg and a Japanese font.
import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import type { Page } from 'playwright-core';

import { ADVERT_DURATION_SECONDS, DEMO_ADVERTS } from '../demoTown/demoAdverts';
import { launchChromium } from './launchChromium';

const MEDIA_DIRECTORY = path.resolve('dev/media');
const FRAME_RATE = 15;

/** A quiet rising arpeggio, so that the mute button has an audible effect. */
const CHIME_EXPRESSION =
  "'0.15*exp(-7*mod(t,0.5))*sin(2*PI*523.25*(1+0.25*mod(floor(2*t),3))*mod(t,0.5))'";

async function captureFrames(page: Page, advertId: string): Promise<Buffer[]> {
  await page.goto(`${pathToFileURL(path.join(MEDIA_DIRECTORY, 'adverts.html'))}#${advertId}`);
  const frames: Buffer[] = [];
  for (let index = 0; index < ADVERT_DURATION_SECONDS * FRAME_RATE; index++) {
    await page.evaluate(
      (timeMs) => {
        for (const animation of document.getAnimations()) {
          animation.pause();
          animation.currentTime = timeMs;
        }
      },
      (index / FRAME_RATE) * 1000,
    );
    frames.push(await page.screenshot({ type: 'jpeg', quality: 95 }));
  }
  return frames;
}

function encodeClip(frames: Buffer[], outputPath: string): void {
  const options = [
    ['-y', '-loglevel', 'error', '-framerate', String(FRAME_RATE), '-f', 'image2pipe', '-i', '-'],
    ['-f', 'lavfi', '-i', `aevalsrc=${CHIME_EXPRESSION}:d=${ADVERT_DURATION_SECONDS}`],
    ['-vf', 'scale=out_range=tv,format=yuv420p', '-c:v', 'libx264', '-crf', '25'],
    ['-c:a', 'aac', '-b:a', '32k', '-movflags', '+faststart', outputPath],
  ];
  execFileSync('ffmpeg', options.flat(), { input: Buffer.concat(frames) });
}

async function renderAdverts(): Promise<void> {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage({ viewport: { width: 540, height: 960 } });
    for (const { id } of DEMO_ADVERTS) {
      encodeClip(await captureFrames(page, id), path.join(MEDIA_DIRECTORY, `${id}.mp4`));
    }
  } finally {
    await browser.close();
  }
}

void renderAdverts();
