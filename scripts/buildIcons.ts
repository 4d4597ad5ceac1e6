import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { Resvg } from '@resvg/resvg-js';

import { DARK_COLORS, LIGHT_COLORS } from '@/shared/theme/colors';

interface MarkColors {
  outline: string;
  dueDate: string;
}

const ASSET_DIRECTORY = path.join(__dirname, '../assets');
const MARK_SVG = readFileSync(path.join(ASSET_DIRECTORY, 'mark.svg'), 'utf8');
const GREEN_BACKGROUND = readFileSync(path.join(ASSET_DIRECTORY, 'icon-background.svg'), 'utf8');
const BLACK_BACKGROUND = '<rect width="100%" height="100%" fill="black"/>';

const ON_GREEN: MarkColors = { outline: LIGHT_COLORS.onAccent, dueDate: DARK_COLORS.warning };
const ON_LIGHT: MarkColors = { outline: LIGHT_COLORS.accent, dueDate: DARK_COLORS.warning };
const ON_DARK: MarkColors = { outline: DARK_COLORS.accent, dueDate: DARK_COLORS.warning };
const MONOCHROME: MarkColors = { outline: 'white', dueDate: 'white' };

const IOS_SCALE = 0.66;
/** Keeps the mark inside the safe zone: a 66 dp circle on the 108 dp canvas. */
const ADAPTIVE_SCALE = 0.43;
const NOTIFICATION_SIZE_BY_DENSITY = { mdpi: 24, hdpi: 36, xhdpi: 48, xxhdpi: 72, xxxhdpi: 96 };

/** Returns the mark, centered and scaled to the fraction `scale` of the canvas. */
function createMarkLayer(colors: MarkColors, scale: number): string {
  return `
    <style>.outline { color: ${colors.outline} } .due-date { fill: ${colors.dueDate} }</style>
    <g transform="translate(48 48) scale(${scale}) translate(-48 -48)">${MARK_SVG}</g>`;
}

/** Renders `layers`, SVG fragments ordered from back to front, to a square PNG in assets/. */
function writeIcon(relativePath: string, pixelSize: number, layers: string[]): void {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 96 96">${layers.join('')}</svg>`;
  const image = new Resvg(svg, { fitTo: { mode: 'width', value: pixelSize } }).render();
  const outputPath = path.join(ASSET_DIRECTORY, relativePath);
  mkdirSync(path.dirname(outputPath), { recursive: true });
  writeFileSync(outputPath, image.asPng());
}

writeIcon('icon.png', 1024, [GREEN_BACKGROUND, createMarkLayer(ON_GREEN, IOS_SCALE)]);
writeIcon('icon-dark.png', 1024, [createMarkLayer(ON_DARK, IOS_SCALE)]);
writeIcon('icon-tinted.png', 1024, [BLACK_BACKGROUND, createMarkLayer(MONOCHROME, IOS_SCALE)]);

writeIcon('adaptive-icon-background.png', 1024, [GREEN_BACKGROUND]);
writeIcon('adaptive-icon-foreground.png', 1024, [createMarkLayer(ON_GREEN, ADAPTIVE_SCALE)]);
writeIcon('adaptive-icon-monochrome.png', 1024, [createMarkLayer(MONOCHROME, ADAPTIVE_SCALE)]);

writeIcon('splash-light.png', 1024, [createMarkLayer(ON_LIGHT, 1)]);
writeIcon('splash-dark.png', 1024, [createMarkLayer(ON_DARK, 1)]);

for (const [density, pixelSize] of Object.entries(NOTIFICATION_SIZE_BY_DENSITY)) {
  const relativePath = `android/drawable-${density}/ic_notification.png`;
  writeIcon(relativePath, pixelSize, [createMarkLayer(MONOCHROME, 1)]);
}
