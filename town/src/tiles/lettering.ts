import { createRequire } from 'node:module';
import { createCanvas, GlobalFonts } from '@napi-rs/canvas';
import type { Lettering } from './style';

const require = createRequire(import.meta.url);
GlobalFonts.registerFromPath(
  require.resolve('@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf'),
  'MapRegular',
);
GlobalFonts.registerFromPath(
  require.resolve('@expo-google-fonts/noto-sans/600SemiBold/NotoSans_600SemiBold.ttf'),
  'MapHeavy',
);

export const LINE_HEIGHT = 1.25;
const LETTERS_PER_ROW = 18;

const ABBREVIATIONS = new Map([
  ['Avenida', 'Av.'],
  ['Boulevard', 'Blvd.'],
  ['Bulevar', 'Blvd.'],
  ['Calzada', 'Calz.'],
  ['Carretera', 'Carr.'],
  ['Cerrada', 'Cda.'],
  ['Privada', 'Priv.'],
  ['Prolongación', 'Prol.'],
]);

export const fontOf = ({ size, weight }: Lettering) =>
  `${size}px ${weight === 'bold' ? 'MapHeavy' : 'MapRegular'}`;

const ruler = createCanvas(1, 1).getContext('2d');

export function widthOf(text: string, lettering: Lettering): number {
  ruler.font = fontOf(lettering);
  return ruler.measureText(text).width;
}

/** As street signs write it. "Calle" stays in "Calle 5", "Calle B" and "Calle de la Noria". */
export const shortStreetName = (name: string) =>
  name
    .replace(/^Calle (?=\p{Lu}\p{Ll})/u, '')
    .replace(/^\S+/, word => ABBREVIATIONS.get(word) ?? word);

export function inRows(name: string): string[] {
  const rows: string[] = [];
  for (const word of name.split(' ')) {
    const fits = rows.length > 0 && `${rows.at(-1)} ${word}`.length <= LETTERS_PER_ROW;
    rows.push(fits ? `${rows.pop()} ${word}` : word);
  }
  return rows;
}
