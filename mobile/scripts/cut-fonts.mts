// Cuts the icon font down to the icons in use, and the title font into pieces that a browser fetches as it needs them.
import { mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import subsetFont from 'subset-font';

const ROOT = new URL('../../', import.meta.url);
const FONTS = new URL('mobile/assets/fonts/', ROOT);
const CUT = new URL('cut/', FONTS);
const IONICONS = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const SYLLABLES = { first: 0xac00, last: 0xd7a3, pieces: 40 };

function textIn(folder: string): string {
  const url = new URL(folder, ROOT);
  return readdirSync(url, { recursive: true, encoding: 'utf8' })
    .filter((name) => /(?<!\.test)\.(tsx?|json)$/.test(name))
    .map((name) => readFileSync(new URL(name, url), 'utf8'))
    .join('\n');
}

function characters(first: number, last: number): string[] {
  return Array.from({ length: last - first + 1 }, (_, index) => String.fromCodePoint(first + index));
}

async function cut(font: Buffer, kept: string[], name: string): Promise<void> {
  const targetFormat = name.endsWith('.ttf') ? 'sfnt' : 'woff2';
  writeFileSync(new URL(name, CUT), await subsetFont(font, kept.join(''), { targetFormat }));
}

/** Keeps every icon whose name stands in quotes in the source. The type checker refuses any other name. */
async function cutIcons(source: string): Promise<void> {
  const require = createRequire(import.meta.url);
  const all: Record<string, number> = require(`${IONICONS}/glyphmaps/Ionicons.json`);
  const used = Object.entries(all).filter(([name]) => source.includes(`'${name}'`) || source.includes(`"${name}"`));
  const font = readFileSync(require.resolve(`${IONICONS}/Fonts/Ionicons.ttf`));
  const glyphs = used.map(([, code]) => String.fromCodePoint(code));
  for (const name of ['icons.ttf', 'icons.woff2']) await cut(font, glyphs, name);
  writeFileSync(new URL('icons.json', CUT), `${JSON.stringify(Object.fromEntries(used), null, 2)}\n`);
}

/** The common piece has the syllables of the app's own words and of the cities. Each other is named after its range. */
async function cutTitles(commonText: string): Promise<void> {
  const font = readFileSync(new URL('Hahmlet-SemiBold.ttf', FONTS));
  const common = new Set([...characters(0x20, SYLLABLES.first - 1), ...commonText]);
  await cut(font, [...common], 'title.woff2');
  const size = Math.ceil((SYLLABLES.last - SYLLABLES.first + 1) / SYLLABLES.pieces);
  for (let first = SYLLABLES.first; first <= SYLLABLES.last; first += size) {
    const last = Math.min(first + size - 1, SYLLABLES.last);
    const rare = characters(first, last).filter((syllable) => !common.has(syllable));
    await cut(font, rare, `title-${first.toString(16)}-${last.toString(16)}.woff2`);
  }
}

const source = textIn('mobile/src/') + textIn('contract/src/');
rmSync(CUT, { recursive: true, force: true });
mkdirSync(CUT);
await cutIcons(source);
await cutTitles(source + textIn('server/src/modules/regions/'));
