import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { PNG } from 'pngjs';

import { PROJECT_DIRECTORY } from '../paths';
import { renderSvg } from '../renderSvg';
import { runScript } from '../runScript';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const ANDROID_DENSITIES = {
  mdpi: 1,
  hdpi: 1.5,
  xhdpi: 2,
  xxhdpi: 3,
  xxxhdpi: 4,
};
const ANDROID_SPLASH_SIZE_DP = 288;
const IOS_ASSETS = 'ios/FairPlanner/Images.xcassets';
const IOS_SCALES = { 'image.png': 1, 'image@2x.png': 2, 'image@3x.png': 3 };
const SPLASH_LOGO_SIZE_DP = 112;
const CORNER_RADIUS = 28;

/** The mortarboard, centered on the origin, about 64 units wide. */
const MORTARBOARD = `
  <g fill="#ffffff" stroke="#ffffff" stroke-width="3" stroke-linejoin="round" stroke-linecap="round">
    <path d="M0-20L30-6 0 8-30-6z"/>
    <path d="M-17 6.5L0 14.5 17 6.5V14c0 4-8 8.5-17 8.5S-17 18-17 14z"/>
    <path d="M27-5v15" fill="none"/>
    <path d="M27 11l2 7h-4z"/>
  </g>`;

const GRADIENT = `
  <linearGradient id="teal" x1="0" y1="0" x2="1" y2="1">
    <stop stop-color="#14b8a6"/>
    <stop offset="1" stop-color="#0f766e"/>
  </linearGradient>`;

function drawCanvas(content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-50 -50 100 100">${GRADIENT}${content}</svg>`;
}

/** `cornerRadius` is in percent of the icon's width; `scale` leaves a transparent margin. */
function drawIcon(cornerRadius: number, scale = 1): string {
  return drawCanvas(`
    <g transform="scale(${scale})">
      <rect x="-50" y="-50" width="100" height="100" rx="${cornerRadius}" fill="url(#teal)"/>
      ${MORTARBOARD}
    </g>`);
}

/** Android crops an adaptive icon to its central two thirds. */
function drawAdaptiveForeground(): string {
  return drawCanvas(`<g transform="scale(${2 / 3})">${MORTARBOARD}</g>`);
}

function removeAlphaChannel(png: Buffer): Buffer {
  return PNG.sync.write(PNG.sync.read(png), { colorType: 2 });
}

async function writeImage(relativePath: string, png: Buffer): Promise<void> {
  const filePath = path.join(PROJECT_DIRECTORY, relativePath);
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, png);
}

async function generateAndroidImages(): Promise<void> {
  const splashLogo = drawIcon(
    CORNER_RADIUS,
    SPLASH_LOGO_SIZE_DP / ANDROID_SPLASH_SIZE_DP,
  );
  for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
    await writeImage(
      `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher.png`,
      renderSvg(drawIcon(CORNER_RADIUS, 0.9), 48 * scale),
    );
    await writeImage(
      `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher_foreground.png`,
      renderSvg(drawAdaptiveForeground(), 108 * scale),
    );
    await writeImage(
      `${ANDROID_RESOURCES}/drawable-${density}/splashscreen_logo.png`,
      renderSvg(splashLogo, ANDROID_SPLASH_SIZE_DP * scale),
    );
  }
}

async function generateIosImages(): Promise<void> {
  // The App Store rejects an icon that has an alpha channel.
  await writeImage(
    `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`,
    removeAlphaChannel(renderSvg(drawIcon(0), 1024)),
  );
  for (const [fileName, scale] of Object.entries(IOS_SCALES)) {
    await writeImage(
      `${IOS_ASSETS}/SplashScreenLogo.imageset/${fileName}`,
      renderSvg(drawIcon(CORNER_RADIUS), SPLASH_LOGO_SIZE_DP * scale),
    );
  }
}

runScript(async () => {
  await generateAndroidImages();
  await generateIosImages();
});
