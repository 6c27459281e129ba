// Writes assets/fonts. Run it after using a new icon: the type check knows only the icons kept here.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import subsetFont from 'subset-font';

const OUTPUT = 'assets/fonts';
const ICON_SET = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const INTER = {
  500: require.resolve('@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf'),
  700: require.resolve('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf'),
  800: require.resolve('@expo-google-fonts/inter/800ExtraBold/Inter_800ExtraBold.ttf'),
  900: require.resolve('@expo-google-fonts/inter/900Black/Inter_900Black.ttf'),
};

const OPTIONS = {
  // What text layout applies by itself, and even-width digits. Stylistic alternates are dropped.
  keepFeatures: ['calt', 'ccmp', 'kern', 'liga', 'locl', 'mark', 'mkmk', 'tnum'],
  // The licence and its address.
  preserveNameIds: [13, 14],
};

const packaged = (file: string) => readFileSync(require.resolve(file));

async function writeSubset(name: string, source: string, codePoints: number[]): Promise<void> {
  const text = codePoints.map((code) => String.fromCodePoint(code)).join('');
  writeFileSync(join(OUTPUT, name), await subsetFont(packaged(source), text, OPTIONS));
}

/** Keeps each icon whose name stands in quotes somewhere in src. */
async function writeIcons(): Promise<void> {
  const quoted = new Set(
    readdirSync('src', { recursive: true, encoding: 'utf8' })
      .filter((file) => /\.tsx?$/.test(file))
      .flatMap((file) => readFileSync(join('src', file), 'utf8').match(/(?<=['"])[\w-]+(?=['"])/g)),
  );
  const all: Record<string, number> = JSON.parse(
    String(packaged(`${ICON_SET}/glyphmaps/MaterialCommunityIcons.json`)),
  );
  const used = Object.fromEntries(Object.entries(all).filter(([name]) => quoted.has(name)));
  writeFileSync(join(OUTPUT, 'icons.json'), `${JSON.stringify(used, null, 2)}\n`);
  await writeSubset(
    'icons.ttf',
    `${ICON_SET}/Fonts/MaterialCommunityIcons.ttf`,
    Object.values(used),
  );
}

/** Keeps every alphabet that Inter has, since people type names. */
async function writeInter(): Promise<void> {
  const characters = Array.from({ length: 0xd800 }, (_, code) => code);
  for (const [weight, source] of Object.entries(INTER)) {
    await writeSubset(`inter-${weight}.ttf`, source, characters);
  }
}

void writeIcons().then(writeInter);
