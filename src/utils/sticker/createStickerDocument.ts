import type { PrintableDocument } from '../../services/documents/Documents';
import { renderDocument } from '../documents/renderDocument';
import { renderSvg } from '../documents/renderSvg';
import type { Sticker } from './buildSticker';
import { drawSticker } from './drawSticker';

export function createStickerDocument(sticker: Sticker): PrintableDocument {
  return {
    fileName: `Window-sticker-${sticker.vin}`,
    html: renderDocument({
      title: `${sticker.title} window sticker`,
      pages: [renderSvg(drawSticker(sticker))],
    }),
  };
}
