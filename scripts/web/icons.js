import {readFileSync} from 'node:fs';

import sharp from 'sharp';

// Systems cut their own shape out of the last two, so those fill their corners.
// A mask may leave only the middle four fifths.
const ICONS = [
  {name: '192', size: 192, purpose: 'any'},
  {name: '512', size: 512, purpose: 'any'},
  {name: 'maskable', size: 512, purpose: 'maskable', margin: 64},
  {name: 'apple-touch', size: 180, margin: 0},
];

const pathOf = ({name}) => `icons/${name}.png`;

const draw = (svg, {size, margin}, background) => {
  const image = sharp(svg, {density: 600}).resize(size - 2 * (margin ?? 0));
  if (margin !== undefined) {
    const sides = {top: margin, bottom: margin, left: margin, right: margin};
    image.flatten({background}).extend({...sides, background});
  }
  return image.png().toBuffer();
};

export const MANIFEST_ICONS = ICONS.filter(({purpose}) => purpose).map(
  icon => ({
    src: pathOf(icon),
    sizes: `${icon.size}x${icon.size}`,
    type: 'image/png',
    purpose: icon.purpose,
  }),
);

/** A Vite plugin that draws the home-screen icons from an SVG on a `background` tile. */
export const drawIcons = (svgFile, background) => ({
  name: 'draw-icons',
  async generateBundle() {
    for (const icon of ICONS) {
      const source = await draw(readFileSync(svgFile), icon, background);
      this.emitFile({type: 'asset', fileName: pathOf(icon), source});
    }
  },
});
