import { type RenderedImage, Resvg } from '@resvg/resvg-js';
import { encodeQR } from 'qr';

const FRAME_SIZE_PX = 480;

interface CaptureConditions {
  /** Width of the code, with its quiet zone. */
  sizePx?: number;
  rotationDegrees?: number;
  skewDegrees?: number;
  blurRadiusPx?: number;
  /** From 0 (black) to 1. */
  brightness?: number;
}

/** Draws a camera frame in which a phone's screen shows the QR code of `text`. */
export function renderQrCodeFrame(
  text: string,
  {
    sizePx = 300,
    rotationDegrees = 0,
    skewDegrees = 0,
    blurRadiusPx = 0,
    brightness = 1,
  }: CaptureConditions = {},
): RenderedImage {
  const modules = encodeQR(text, 'raw', { ecc: 'low', border: 4 });
  const path = modules
    .flatMap((row, y) =>
      row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')),
    )
    .join('');
  const center = FRAME_SIZE_PX / 2;
  const transform = [
    `translate(${center} ${center})`,
    `rotate(${rotationDegrees})`,
    `skewX(${skewDegrees})`,
    `translate(${-sizePx / 2} ${-sizePx / 2})`,
    `scale(${sizePx / modules.length})`,
  ].join(' ');
  return new Resvg(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${FRAME_SIZE_PX}" height="${FRAME_SIZE_PX}">
      <filter id="blur" color-interpolation-filters="sRGB"><feGaussianBlur stdDeviation="${blurRadiusPx}"/></filter>
      <rect width="100%" height="100%" fill="#777"/>
      <g filter="url(#blur)"><g transform="${transform}">
        <rect width="${modules.length}" height="${modules.length}" fill="#fff"/>
        <path d="${path}" fill="#0c2620"/>
      </g></g>
      <rect width="100%" height="100%" opacity="${1 - brightness}"/>
    </svg>`,
    { font: { loadSystemFonts: false } },
  ).render();
}
