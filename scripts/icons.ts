import sharp from 'sharp';
import { LOGO_SHAPES } from '@/constants/logo';
import { palettes } from '@/theme/palettes';

const { dark } = palettes;

interface Picture {
  size: number;
  /** How much of the square the logo takes. Android crops an adaptive icon to its middle two thirds. */
  share: number;
  ground?: boolean;
  white?: boolean;
}

const PICTURES: Record<string, Picture> = {
  icon: { size: 1024, share: 0.82, ground: true },
  'icon-foreground': { size: 1024, share: 0.56 },
  'icon-monochrome': { size: 1024, share: 0.56, white: true },
  notification: { size: 96, share: 1.15, white: true },
  favicon: { size: 48, share: 1.05, ground: true },
};

function draw({ size, share, ground, white }: Picture) {
  const side = 100 / share;
  const corner = 50 - side / 2;
  const shapes = LOGO_SHAPES.map(
    ({ color, opacity, path }) =>
      `<path d="${path}" fill="${white ? dark.onPhoto : dark[color]}" opacity="${opacity}"/>`,
  );
  const image = sharp(
    Buffer.from(
      `<svg width="${size}" height="${size}" viewBox="${corner} ${corner} ${side} ${side}">${shapes.join('')}</svg>`,
    ),
  );
  return ground ? image.flatten({ background: dark.panel }) : image;
}

for (const [name, picture] of Object.entries(PICTURES))
  void draw(picture).png({ compressionLevel: 9 }).toFile(`assets/${name}.png`);
