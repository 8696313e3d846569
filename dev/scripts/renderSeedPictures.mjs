// Renders the seed's pictures. Standard input is a JSON list of `{ path, color, icons }`:
// one icon gives an item picture on a tint, three give a store cover on a gradient.
import { createRequire } from 'node:module';
import { json } from 'node:stream/consumers';
import sharp from 'sharp';

const { icons: notoIcons } = createRequire(import.meta.url)('@iconify-json/noto/icons.json');

const ICON_SIZE = 128;
const COLORS = {
  orange: { tint: '#FFE9CC', deep: '#F5A04C' },
  red: { tint: '#FFE0DE', deep: '#F07563' },
  blue: { tint: '#DCE6FD', deep: '#7E95E8' },
  green: { tint: '#E1F3DA', deep: '#7CC98B' },
  yellow: { tint: '#FEF2C7', deep: '#F4C245' },
  purple: { tint: '#EBE2FB', deep: '#A68BE6' },
  teal: { tint: '#D7F3F0', deep: '#5CC2BB' },
  pink: { tint: '#FCE4F0', deep: '#F08DB8' },
};

function drawIcon(name, centerX, centerY, size) {
  return `<ellipse cx="${centerX}" cy="${centerY + size * 0.44}" rx="${size * 0.5}" ry="${size * 0.13}" fill="url(#shadow)"/>
    <g transform="translate(${centerX - size / 2} ${centerY - size / 2}) scale(${size / ICON_SIZE})">${notoIcons[name].body}</g>`;
}

function drawPicture({ color, icons }) {
  const { tint, deep } = COLORS[color];
  const isCover = icons.length > 1;
  const [width, height] = isCover ? [1080, 600] : [640, 340];
  const content = isCover
    ? drawIcon(icons[0], 280, 335, 220) +
      drawIcon(icons[2], 800, 335, 220) +
      drawIcon(icons[1], 540, 300, 320)
    : drawIcon(icons[0], 320, 168, 225);
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <radialGradient id="ground" r="0.7"><stop stop-color="${tint}"/><stop offset="1" stop-color="${isCover ? deep : tint}"/></radialGradient>
    <radialGradient id="shadow"><stop stop-opacity="0.2"/><stop offset="1" stop-opacity="0"/></radialGradient>
    <rect width="100%" height="100%" fill="url(#ground)"/>${content}</svg>`;
}

const pictures = await json(process.stdin);
await Promise.all(pictures.map((picture) => sharp(Buffer.from(drawPicture(picture))).toFile(picture.path)));
