import type { Vec2 } from '../domain/geometry/vector';
import { LIGHT } from '../domain/palette';
import type { PlanRole } from '../domain/plan/types';
import { CARD_SIZE, type CardFigure, type CardMap, type PictureSize, type ShareCard } from './messages';
import { createPen, fill, oval, stroke, type Pen } from './pen';

export const CARD_PICTURE_SIZE: PictureSize = { widthPx: CARD_SIZE.widthPx, heightPx: CARD_SIZE.widthPx };

/** A card looks the same whoever sent it. */
const INKS = LIGHT;

const PLAN_INKS: Record<PlanRole, { fill?: string; line?: string }> = {
  rim: { fill: INKS.paper, line: INKS.cobalt },
  floor: { line: INKS.hairline },
  grass: { fill: INKS.wash },
  dirt: { fill: INKS.tint },
  fieldLines: { line: INKS.cobalt },
  closedStand: { line: INKS.hairline },
  stand: { fill: INKS.tint, line: `${INKS.cobalt}70` },
  floorBlock: { fill: INKS.tint, line: `${INKS.cobalt}70` },
  stage: { fill: INKS.cobalt },
  trolleyRoute: { line: INKS.cobalt },
};

const FIGURE_FAMILY = 'Figures';
const WORD_FAMILIES =
  '-apple-system, Roboto, "Hiragino Sans", "Noto Sans CJK JP", "Yu Gothic UI", sans-serif';

export const loadFigureFont = async (bytes: ArrayBuffer) => {
  if (document.fonts.size === 0)
    document.fonts.add(await new FontFace(FIGURE_FAMILY, bytes, { weight: '600' }).load());
};

const MARGIN = 40;
const RIGHT = CARD_SIZE.widthPx - MARGIN;
const ROWS = { label: CARD_PICTURE_SIZE.heightPx, figures: 1172, notice: 1290 };
const MAP = { left: RIGHT - 280, top: ROWS.notice - 280, size: 280, padding: 14 };

const box = (x: number, y: number, width: number, height: number) =>
  `M${x} ${y}h${width}v${height}h${-width}z`;

interface Lettering {
  sizePx: number;
  weight: number;
  colour: string;
  family?: string;
}

/** Sets the largest type, up to its usual size, in which the text fits. Returns the width that it takes. */
function fit(pen: Pen, text: string, widthPx: number, { sizePx, weight, colour, family }: Lettering): number {
  const fontOf = (size: number) => `${weight} ${size}px ${family ? `${family}, ` : ''}${WORD_FAMILIES}`;
  pen.font = fontOf(sizePx);
  pen.font = fontOf(sizePx * Math.max(0.6, Math.min(1, widthPx / pen.measureText(text).width)));
  pen.fillStyle = colour;
  return Math.min(widthPx, pen.measureText(text).width);
}

/** Text that is too long even in small type is condensed, never cut. */
function write(pen: Pen, text: string, [x, y]: Vec2, widthPx: number, lettering: Lettering) {
  fit(pen, text, widthPx, lettering);
  pen.fillText(text, x, y, widthPx);
}

function paintHeading(pen: Pen, { venueName, layoutName }: ShareCard) {
  const padding = 20;
  const room = RIGHT - MARGIN - 2 * padding;
  const tab = (text: string, top: number, height: number, ground: string, lettering: Lettering) => {
    fill(pen, ground, box(MARGIN, top, fit(pen, text, room, lettering) + 2 * padding, height));
    write(pen, text, [MARGIN + padding, top + height / 2 + 0.37 * lettering.sizePx], room, lettering);
  };
  tab(venueName, MARGIN, 68, INKS.cobalt, { sizePx: 38, weight: 700, colour: INKS.paper });
  tab(layoutName, MARGIN + 68, 42, INKS.paper, { sizePx: 23, weight: 700, colour: INKS.cobalt });
}

function paintLabel(pen: Pen, label: string) {
  const room = MAP.left - MARGIN - 24;
  const lettering = { sizePx: 44, weight: 700, colour: INKS.ink };
  const breaks = [...label.matchAll(label.includes(', ') ? /(?<=,) /g : / /g)].map(({ index }) => index);
  if (fit(pen, label, Infinity, lettering) < 1.45 * room || breaks.length === 0) {
    return write(pen, label, [MARGIN, ROWS.label + 65], room, lettering);
  }
  const [middle] = breaks.sort((a, b) => Math.abs(a - label.length / 2) - Math.abs(b - label.length / 2));
  [label.slice(0, middle), label.slice(middle + 1)].forEach((line, index) =>
    write(pen, line, [MARGIN, ROWS.label + 41 + 34 * index], room, { ...lettering, sizePx: 28 }),
  );
}

function paintFigures(pen: Pen, figures: CardFigure[]) {
  const caption = { sizePx: 21, weight: 500, colour: INKS.inkSoft };
  const value = { sizePx: 60, weight: 600, colour: INKS.cobalt, family: FIGURE_FAMILY };
  const padding = 18;
  const wants = figures.map(
    (figure) =>
      2 * padding +
      Math.max(fit(pen, figure.caption, Infinity, caption), fit(pen, figure.value, Infinity, value)),
  );
  const scale = (MAP.left - MARGIN) / wants.reduce((sum, want) => sum + want, 0);
  let left = MARGIN;
  figures.forEach((figure, index) => {
    const width = wants[index] * scale;
    stroke(pen, INKS.cobalt, 2, box(left, ROWS.figures, width, ROWS.notice - ROWS.figures));
    write(pen, figure.caption, [left + padding, ROWS.figures + 34], width - 2 * padding, caption);
    write(pen, figure.value, [left + padding, ROWS.notice - 22], width - 2 * padding, value);
    left += width;
  });
}

function paintMap(pen: Pen, { shapes, bounds, target, pin, areaPath }: CardMap) {
  const frame = box(MAP.left, MAP.top, MAP.size, MAP.size);
  fill(pen, INKS.wash, frame);
  const pixelM =
    Math.max(bounds.maxX - bounds.minX, bounds.maxZ - bounds.minZ) / (MAP.size - 2 * MAP.padding);
  pen.save();
  pen.clip(new Path2D(frame));
  pen.transform(1 / pixelM, 0, 0, 1 / pixelM, MAP.left + MAP.size / 2, MAP.top + MAP.size / 2);
  pen.translate(-(bounds.minX + bounds.maxX) / 2, -(bounds.minZ + bounds.maxZ) / 2);
  pen.lineJoin = 'round';
  for (const { role, path } of shapes) {
    const inks = PLAN_INKS[role];
    if (inks.fill) fill(pen, inks.fill, path);
    if (inks.line) stroke(pen, inks.line, pixelM, path);
  }
  if (areaPath) {
    fill(pen, `${INKS.marker}99`, areaPath);
    stroke(pen, INKS.marker, 2 * pixelM, areaPath);
  }
  fill(pen, INKS.ink, oval(...target, 4 * pixelM));
  if (pin) {
    stroke(pen, INKS.marker, 2.5 * pixelM, `M${pin.join(' ')}L${target.join(' ')}`);
    fill(pen, INKS.paper, oval(...pin, 12 * pixelM));
    fill(pen, INKS.marker, oval(...pin, 9 * pixelM));
  }
  pen.restore();
  stroke(pen, INKS.cobalt, 2, frame);
}

/** The view as a photograph, mounted above a drawing's title block. */
export function paintCard(card: ShareCard, picture: HTMLCanvasElement): HTMLCanvasElement {
  // The language picks the Japanese forms of the characters that Chinese shares.
  document.documentElement.lang = card.language;
  const pen = createPen(CARD_SIZE);
  fill(pen, INKS.paper, box(0, 0, CARD_SIZE.widthPx, CARD_SIZE.heightPx));
  pen.drawImage(picture, 0, 0);
  fill(pen, INKS.cobalt, box(0, ROWS.label, CARD_SIZE.widthPx, 4));
  paintHeading(pen, card);
  paintLabel(pen, card.seatLabel);
  paintFigures(pen, card.figures);
  paintMap(pen, card.map);

  const baseline = ROWS.notice + 38;
  write(pen, card.estimateLine, [MARGIN, baseline], MAP.left - MARGIN, {
    sizePx: 21,
    weight: 500,
    colour: INKS.inkSoft,
  });
  pen.textAlign = 'right';
  write(pen, card.appName, [RIGHT, baseline], MAP.size - 24, {
    sizePx: 26,
    weight: 600,
    colour: INKS.cobalt,
    family: FIGURE_FAMILY,
  });
  return pen.canvas;
}
