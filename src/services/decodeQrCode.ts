import { decodeQR, type Image } from 'qr/decode.js';

/** RGBA pixels, row by row. */
export type CameraFrame = Image;

/** The decoder blocks the JavaScript thread, so its optional retries are bounded. */
const DECODE_OPTIONS = { effort: 8, timeLimit: 80 };

/** Returns the text of the QR code in `frame`, or null if none is readable. */
export function decodeQrCode(frame: CameraFrame): string | null {
  try {
    return decodeQR(frame, DECODE_OPTIONS);
  } catch {
    return null;
  }
}
