import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Path, Rect, Text as SvgText } from 'react-native-svg';
import { DOCUMENT_FONTS } from '../../utils/documents/documentFonts';
import type { Shape } from '../../utils/documents/drawing';
import { replaceTextWithBar } from '../../utils/documents/drawText';
import type { Sticker } from '../../utils/sticker/buildSticker';
import { describeSticker } from '../../utils/sticker/describeSticker';
import { drawSticker } from '../../utils/sticker/drawSticker';

function renderShape(shape: Shape, index: number): ReactElement {
  if (shape.kind === 'rect') return <Rect key={index} {...shape} />;
  if (shape.kind === 'path') return <Path key={index} {...shape} />;

  const { text, font, ...textProps } = shape;
  return (
    <SvgText key={index} fontFamily={DOCUMENT_FONTS[font].family} {...textProps}>
      {text}
    </SvgText>
  );
}

interface StickerPreviewProps {
  sticker: Sticker;
  /** Draws each line of text as a bar, for sizes at which text is illegible. */
  isThumbnail?: boolean;
}

/** Renders the same drawing as the PDF, at the width of its parent. */
export function StickerPreview({ sticker, isThumbnail }: StickerPreviewProps): ReactElement {
  const { width, height, shapes } = drawSticker(sticker);
  const visibleShapes = isThumbnail ? shapes.map(replaceTextWithBar) : shapes;
  return (
    <View
      accessible
      role="img"
      aria-label={describeSticker(sticker)}
      style={{ aspectRatio: width / height }}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        <G strokeLinecap="round" strokeLinejoin="round">
          {visibleShapes.map(renderShape)}
        </G>
      </Svg>
    </View>
  );
}
