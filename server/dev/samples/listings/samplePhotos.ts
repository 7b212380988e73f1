import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import type { PhotoFetcher } from '../../../src/market/photos/createPhotoFetcher.ts';

export type SampleArt = 'sedan' | 'coupe' | 'suv' | 'wagon' | 'pickup' | 'hatchback';

const PHOTO_URL_PATTERN = /^https:\/\/photos\.example\.com\/([a-z]+)\/([0-9A-F]{6})\/(\d)\.png$/;

/** Each `viewBox` is a 3:2 crop of the scene, in which the car spans x 20-460 and stands on y 186. */
const VIEWS = [
  { viewBox: '-42 -56 564 376', isMirrored: false },
  { viewBox: '-42 -56 564 376', isMirrored: true },
  { viewBox: '190 24 306 204', isMirrored: false },
  { viewBox: '-16 24 306 204', isMirrored: false },
  { viewBox: '296 92 180 120', isMirrored: false },
];

export const SAMPLE_VIEW_COUNT = VIEWS.length;

export function buildSamplePhotoUrl(art: SampleArt, paintHex: string, viewIndex: number): string {
  return `https://photos.example.com/${art}/${paintHex.slice(1)}/${viewIndex}.png`;
}

function drawScene(carSvg: string, paintHex: string, view: (typeof VIEWS)[number]): string {
  const carMarkup = carSvg.replace(/<\/?svg[^>]*>/g, '');
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1281" height="854" viewBox="${view.viewBox}">
    <defs>
      <g id="car" color="${paintHex}">${carMarkup}</g>
      <radialGradient id="wall" gradientUnits="userSpaceOnUse" cx="240" cy="110" r="340">
        <stop offset="0" stop-color="#3B4D6E"/>
        <stop offset=".55" stop-color="#1C2639"/>
        <stop offset="1" stop-color="#0C1018"/>
      </radialGradient>
      <linearGradient id="floor" gradientUnits="userSpaceOnUse" x2="0" y1="160" y2="262">
        <stop offset="0" stop-color="#0C1018" stop-opacity="0"/>
        <stop offset=".26" stop-color="#0C1018" stop-opacity=".4"/>
        <stop offset="1" stop-color="#0C1018"/>
      </linearGradient>
    </defs>
    <rect x="-60" y="-80" width="600" height="420" fill="url(#wall)"/>
    <g transform="${view.isMirrored ? 'translate(480) scale(-1 1)' : 'scale(1)'}">
      <use href="#car" transform="translate(0 372) scale(1 -1)" opacity=".3"/>
      <rect x="-60" y="160" width="600" height="180" fill="url(#floor)"/>
      <use href="#car"/>
    </g>
  </svg>`;
}

/** Returns a fetcher that draws the sample photos and passes every other URL to `fetchPhoto`. */
export function addSamplePhotos(fetchPhoto: PhotoFetcher): PhotoFetcher {
  return async url => {
    const [, art, hexDigits, viewIndex] = PHOTO_URL_PATTERN.exec(url) ?? [];
    const view = VIEWS[Number(viewIndex)];
    if (!view) return fetchPhoto(url);

    const carSvg = await readFile(new URL(`art/${art}.svg`, import.meta.url), 'utf8');
    return sharp(Buffer.from(drawScene(carSvg, `#${hexDigits}`, view)))
      .png({ compressionLevel: 0 })
      .toBuffer();
  };
}
