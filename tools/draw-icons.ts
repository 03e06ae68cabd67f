import { chromium } from '@playwright/test';
import { chromiumOptions } from './chromium';

const COBALT = '#1442d6';

/** The stage's front edge, from which the rows are struck, on a 100-unit square. */
const CENTRE = { x: 50, y: 27 };
const ROW_RADII = [24, 37, 50];
const HALF_FAN_DEG = 42;
const SEAT_DEG = 20;

function pointAt(radius: number, degrees: number) {
  const angle = (degrees * Math.PI) / 180;
  return [CENTRE.x + radius * Math.sin(angle), CENTRE.y + radius * Math.cos(angle)];
}

const arc = (radius: number, fromDeg: number, toDeg: number) =>
  `M${pointAt(radius, fromDeg)}A${radius} ${radius} 0 0 0 ${pointAt(radius, toDeg)}`;

/** A row, broken by `gap` units to either side of the sightline. */
function row(radius: number, gap: number) {
  const gapDeg = ((gap / radius) * 180) / Math.PI;
  return arc(radius, -HALF_FAN_DEG, SEAT_DEG - gapDeg) + arc(radius, SEAT_DEG + gapDeg, HALF_FAN_DEG);
}

/** A plan of a hall: the stage, three rows, and the sightline from one seat. */
function mark(line: string, marker: string) {
  const seatRadius = Math.max(...ROW_RADII);
  const [seatX, seatY] = pointAt(seatRadius, SEAT_DEG);
  const rows = ROW_RADII.map((radius) => row(radius, radius === seatRadius ? 9.5 : 3.5));
  return `<rect x="36" y="18" width="28" height="10" rx="1" fill="${line}"/>
    <path d="${rows.join('')}" fill="none" stroke="${line}" stroke-width="5"/>
    <path d="M${pointAt(4, SEAT_DEG)}L${seatX} ${seatY}" stroke="${marker}" stroke-width="2.2"/>
    <circle cx="${seatX}" cy="${seatY}" r="6.5" fill="${marker}"/>`;
}

const ground = `<rect x="-50" y="-50" width="200" height="200" fill="${COBALT}"/>`;
const onCobalt = mark('#ffffff', '#ff9270');

/** `margin` keeps the mark inside the part of the image that each system's mask leaves. */
const IMAGES = [
  { path: 'assets/icon.png', sizePx: 1024, margin: 0, art: ground + onCobalt },
  { path: 'assets/icon-foreground.png', sizePx: 1024, margin: 25, art: onCobalt },
  { path: 'assets/splash.png', sizePx: 512, margin: 0, art: mark(COBALT, '#d1350f') },
  { path: 'assets/splash-dark.png', sizePx: 512, margin: 0, art: mark('#8fb2ff', '#ff9270') },
  { path: 'public/icon-192.png', sizePx: 192, margin: 0, art: ground + onCobalt },
  { path: 'public/icon-512.png', sizePx: 512, margin: 6, art: ground + onCobalt },
];

async function drawIcons() {
  const browser = await chromium.launch(chromiumOptions());
  for (const { path, sizePx, margin, art } of IMAGES) {
    const page = await browser.newPage({ viewport: { width: sizePx, height: sizePx } });
    const box = [-margin, -margin, 100 + 2 * margin, 100 + 2 * margin].join(' ');
    await page.setContent(`<svg viewBox="${box}" style="position:fixed;inset:0">${art}</svg>`);
    await page.screenshot({ path, omitBackground: true });
  }
  await browser.close();
}

void drawIcons();
