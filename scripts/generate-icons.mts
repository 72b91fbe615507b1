/** Draws the app icon, the Android icon layers and the splash image into frontend/assets/. */
import { writeFileSync } from 'node:fs';
import { Resvg } from '@resvg/resvg-js';

const OUTPUT_DIRECTORY = 'frontend/assets';
const CANVAS_SIZE = 1024;
const WHITE = '#FFFFFF';
const YELLOW = '#F3C44B';
const SPEECH_BUBBLE =
  'M296 340 H728 V640 A120 120 0 0 1 608 760 H470 L372 838 Q354 850 354 828 V743 A120 120 0 0 1 296 640 Z';
const CAP = 'M512 186 L816 304 L512 422 L208 304 Z';
const STAR = 'M512 512 L542 574 L610 583 L560 630 L573 697 L512 665 L451 697 L464 630 L414 583 L482 574 Z';

/** Returns the mark: a speech bubble with a star cut out of it, under a graduation cap. */
function drawMark(scale: number, capColor: string): string {
  return `
    <g transform="translate(512 512) scale(${scale}) translate(-512 -512)" stroke-linecap="round" stroke-linejoin="round">
      <mask id="gaps">
        <rect width="${CANVAS_SIZE}" height="${CANVAS_SIZE}" fill="white"/>
        <path d="${STAR}" stroke="black" stroke-width="16"/>
        <path d="${CAP}" stroke="black" stroke-width="84"/>
      </mask>
      <path d="${SPEECH_BUBBLE}" fill="${WHITE}" mask="url(#gaps)"/>
      <g fill="${capColor}" stroke="${capColor}">
        <path d="${CAP}" stroke-width="32"/>
        <path d="M816 310 V440" stroke-width="20"/>
        <circle cx="816" cy="464" r="30"/>
      </g>
    </g>`;
}

function drawBackground(cornerRadius: number): string {
  return `
    <linearGradient id="background" x1="0" y1="0" x2="1" y2="1">
      <stop offset="0" stop-color="#7355F0"/>
      <stop offset="1" stop-color="#4329B4"/>
    </linearGradient>
    <rect width="${CANVAS_SIZE}" height="${CANVAS_SIZE}" rx="${cornerRadius}" fill="url(#background)"/>`;
}

function writeImage(fileName: string, width: number, content: string): void {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}">${content}</svg>`;
  const image = new Resvg(svg, { fitTo: { mode: 'width', value: width }, font: { loadSystemFonts: false } });
  writeFileSync(`${OUTPUT_DIRECTORY}/${fileName}`, image.render().asPng());
}

writeImage('icon.png', 1024, drawBackground(0) + drawMark(0.96, YELLOW));
writeImage('splash-icon.png', 512, drawBackground(512) + drawMark(0.86, YELLOW));
// Android masks an adaptive icon to the central 61% of its canvas.
writeImage('adaptive-icon.png', 1024, drawMark(0.64, YELLOW));
writeImage('monochrome-icon.png', 1024, drawMark(0.64, WHITE));
// Android reads only the alpha channel of a notification icon.
writeImage('notification-icon.png', 96, drawMark(1.3, WHITE));
