import { renderQrCodeFrame } from '../../dev/qrCodeImages';

export function buildQrCodeFrame(
  ...parameters: Parameters<typeof renderQrCodeFrame>
) {
  const { width, height, pixels } = renderQrCodeFrame(...parameters);
  return { width, height, data: new Uint8Array(pixels) };
}
