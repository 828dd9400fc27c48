import { Resvg } from '@resvg/resvg-js';

/** Renders `svg` as a PNG that is `widthPx` wide. Text is set in Geist. */
export function renderSvg(svg: string, widthPx: number): Buffer {
  const renderer = new Resvg(svg, {
    fitTo: { mode: 'width', value: widthPx },
    font: {
      loadSystemFonts: false,
      fontFiles: [
        require.resolve('@expo-google-fonts/geist/500Medium/Geist_500Medium.ttf'),
      ],
    },
  });
  return renderer.render().asPng();
}
