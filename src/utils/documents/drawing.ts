import type { DocumentFont } from './documentFonts';

interface ShapeStyle {
  fill: string;
  stroke?: string;
  strokeWidth?: number;
}

export interface TextShape {
  kind: 'text';
  text: string;
  x: number;
  /** The baseline. */
  y: number;
  font: DocumentFont;
  fontSize: number;
  letterSpacing: number;
  textAnchor: 'start' | 'middle' | 'end';
  fill: string;
}

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

interface RectShape extends Box, ShapeStyle {
  kind: 'rect';
  rx?: number;
}

interface PathShape extends ShapeStyle {
  kind: 'path';
  d: string;
  transform?: string;
}

/** The fields follow SVG's attributes. */
export type Shape = TextShape | RectShape | PathShape;

/** Vector graphics that the screen and a document render alike. Lengths are in points. */
export interface Drawing {
  width: number;
  height: number;
  shapes: Shape[];
}
