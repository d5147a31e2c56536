import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import sharp from 'sharp';

const PASTELS = ['#FFF3E0', '#E8F5E9', '#E3F2FD', '#FCE4EC', '#F3E5F5'];
const PAPERS = ['#EC4899', '#FDE047', '#5EEAD4', '#FF7A33', '#FFFFFF', '#A3E635'];
const SARAPE = ['#E23D7B', '#FDE047', '#2E7D32'];
const EMOJI_PIXELS = 220;

/** An emoji by its name, the middle of its foot, and its side. */
type Sticker = [name: string, x: number, y: number, side?: number];

const plate = (x: number, y: number, reach: number) => `
  <ellipse cx="${x}" cy="${y + 8}" rx="${reach}" ry="${reach * 0.27}" opacity=".08"/>
  <ellipse cx="${x}" cy="${y}" rx="${reach}" ry="${reach * 0.27}" fill="#fff"/>
  <ellipse cx="${x}" cy="${y}" rx="${reach * 0.89}" ry="${reach * 0.22}" fill="none"
    stroke="#1E4B8F" stroke-width="4" stroke-linecap="round" stroke-dasharray="2 11"/>`;

const shadow = (x: number, y: number) =>
  `<ellipse cx="${x}" cy="${y}" rx="92" ry="14" opacity=".08"/>`;

/** A string of cut-paper flags that sags across a wall. */
function papelPicado(width: number, top: number, wall: string): string {
  const count = 11;
  const sagAt = (x: number) => top + 34 * Math.sin((Math.PI * x) / width);
  const flags = Array.from({ length: count }, (_, flag) => {
    const x = ((flag + 0.5) * width) / count;
    const tilt = 6 * Math.cos((Math.PI * x) / width);
    const holes = [-23, 23].flatMap(cx =>
      [17, 51].map(cy => `<circle cx="${cx}" cy="${cy}" r="4.5"/>`),
    );
    return `<g transform="translate(${x} ${sagAt(x)}) rotate(${tilt})">
      <path d="M-50 0H50" stroke="#fff" stroke-width="2"/>
      <path d="M-38 0h76v78${'l-9.5-9l-9.5 9'.repeat(4)}z" fill="${PAPERS[flag % PAPERS.length]}"/>
      <g fill="${wall}"><path d="M0 19l14 15l-14 15l-14-15z"/>${holes.join('')}</g>
    </g>`;
  });
  return flags.join('');
}

/** Draws the demo's JPEGs from Fluent Emoji (© Microsoft, MIT licence). */
export async function openStudio() {
  const file = createRequire(import.meta.url).resolve('@iconify-json/fluent-emoji/icons.json');
  const { icons }: { icons: Record<string, { body: string }> } = JSON.parse(
    await readFile(file, 'utf8'),
  );
  const svg = (viewBox: string, width: number, height: number, body: string) =>
    sharp(
      Buffer.from(
        `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}" width="${width}" height="${height}">${body}</svg>`,
      ),
    );

  // Their soft shading is slow to draw, so each is drawn once.
  const drawn = new Map<string, Promise<Buffer>>();
  function emoji(name: string): Promise<Buffer> {
    const png =
      drawn.get(name) ??
      svg('0 0 32 32', EMOJI_PIXELS, EMOJI_PIXELS, icons[name]!.body)
        .png({ compressionLevel: 0 })
        .toBuffer();
    drawn.set(name, png);
    return png;
  }

  async function compose(
    width: number,
    height: number,
    ground: string,
    scene: string,
    stickers: Sticker[],
  ) {
    const layers = stickers.map(async ([name, x, y, side = EMOJI_PIXELS]) => ({
      input:
        side === EMOJI_PIXELS
          ? await emoji(name)
          : await sharp(await emoji(name))
              .resize(side)
              .toBuffer(),
      left: x - side / 2,
      top: y - side,
    }));
    const backdrop = `<rect width="100%" height="100%" fill="${ground}"/>${scene}`;
    return svg(`0 0 ${width} ${height}`, width, height, backdrop)
      .composite(await Promise.all(layers))
      .jpeg({ quality: 95, chromaSubsampling: '4:4:4' })
      .toBuffer();
  }
  const pastel = (nth: number) => PASTELS[nth % PASTELS.length]!;

  return {
    product: (name: string, nth: number, isServed: boolean) =>
      compose(500, 300, pastel(nth), isServed ? plate(250, 226, 160) : shadow(250, 250), [
        [name, 250, 252],
      ]),

    logo: (name: string, nth: number) => compose(320, 320, pastel(nth), '', [[name, 160, 270]]),

    cover(
      [middle, left, right]: readonly [string, string, string],
      wall: string,
      isServed: boolean,
    ) {
      const stripes = SARAPE.map(
        (color, nth) => `<rect y="${408 + nth * 13}" width="100%" height="13" fill="${color}"/>`,
      );
      const table = `<rect y="352" width="100%" height="100%" fill="#F4C58A"/>${stripes.join('')}`;
      const scene =
        papelPicado(1000, 72, wall) + table + (isServed ? plate(500, 376, 165) : shadow(500, 386));
      return compose(1000, 500, wall, scene, [
        [left, 220, 392, 150],
        [right, 780, 392, 150],
        [middle, 500, 398],
      ]);
    },
  };
}
