import type { Random } from './createRandom';

const SUBJECTS =
  'pilot surveyor baker archivist ferryman beekeeper engineer printer shepherd cartographer gardener signalman weaver astronomer translator potter clockmaker botanist porter miller'.split(
    ' '
  );
const NOUNS =
  'estuary hedge timetable ledger lighthouse orchard causeway kiln harbour glacier almanac bridge café meadow compass reservoir library market tunnel vineyard map bell canal workshop island railway forest telescope recipe barge façade garden quarry river archive engine'.split(
    ' '
  );
const ADJECTIVES =
  'quiet narrow forgotten patient northern restless ordinary stubborn bright borrowed crooked ancient modest windswept careful unfinished distant frozen crowded slow'.split(
    ' '
  );
const VERBS =
  'measured mended remembered described crossed rebuilt studied inherited sketched abandoned followed explained counted painted guarded doubted'.split(
    ' '
  );
const TIME_PHRASES = [
  'before dawn',
  'in the second winter',
  'after the flood',
  'for forty years',
  'at low water',
  'one spring',
  'by the end of autumn',
  'every market day',
];
const CONJUNCTIONS = ['although', 'because', 'while', 'long after', 'and later'];
const SYLLABLES =
  'al ber cor dun el fen gar hol ist jor kel lan mar nor os pen quil ros sel tor ul ven wick yar zen bri cas dov eth fal'.split(
    ' '
  );
const JAPANESE_PLACES = [
  '海辺の町',
  '山あいの村',
  '古い港',
  '川沿いの市場',
  '北の島',
  '丘の上の駅',
];
const JAPANESE_SUBJECTS = ['灯台守', '時計職人', '若い船頭', '庭師', '郵便配達人'];
const JAPANESE_PREDICATES = [
  '毎朝、潮の高さを記録した',
  '忘れられた地図を直した',
  '冬のあいだ橋を見守った',
  '長い手紙を書いた',
];

function capitalizeText(text: string): string {
  return text[0].toUpperCase() + text.slice(1);
}

/** Returns one of about 28,000 invented names, which give searches their rare words. */
export function generateName(random: Random): string {
  const syllables = Array.from({ length: random.nextInteger(2, 3) }, () =>
    random.pickItem(SYLLABLES)
  );
  return capitalizeText(syllables.join(''));
}

function generateClause(random: Random): string {
  const { pickItem } = random;
  const subject = pickItem([
    `the ${pickItem(SUBJECTS)}`,
    `the ${pickItem(SUBJECTS)}`,
    generateName(random),
  ]);
  const object = pickItem([
    `the ${pickItem(ADJECTIVES)} ${pickItem(NOUNS)}`,
    `the ${pickItem(NOUNS)} at ${generateName(random)}`,
  ]);
  return `${subject} ${pickItem(VERBS)} ${object}`;
}

export function generateSentence(random: Random): string {
  const { pickItem } = random;
  const clause = generateClause(random);
  const sentence =
    random.nextFraction() < 0.4
      ? `${clause}, ${pickItem(CONJUNCTIONS)} ${generateClause(random)}`
      : pickItem([
          clause,
          `${pickItem(TIME_PHRASES)} ${clause}`,
          `${clause} in ${random.nextInteger(1780, 2020)}`,
        ]);
  return `${capitalizeText(sentence)}.`;
}

export function generateParagraph(random: Random): string {
  return Array.from({ length: random.nextInteger(3, 7) }, () => generateSentence(random)).join(' ');
}

function generateTitle(random: Random): string {
  const { pickItem } = random;
  return pickItem([
    `What the ${pickItem(NOUNS)} knows about ${generateName(random)}`,
    `The ${pickItem(SUBJECTS)} who ${pickItem(VERBS)} the ${pickItem(ADJECTIVES)} ${pickItem(NOUNS)}`,
    `In praise of the ${pickItem(ADJECTIVES)} ${pickItem(NOUNS)}`,
    `Why every ${pickItem(NOUNS)} needs its ${pickItem(SUBJECTS)}`,
    `The last ${pickItem(SUBJECTS)} of ${generateName(random)}`,
  ]);
}

function generateJapaneseTitle({ pickItem }: Random): string {
  return `${pickItem(JAPANESE_PLACES)}の${pickItem(JAPANESE_SUBJECTS)}`;
}

function generateJapaneseParagraph(random: Random): string {
  return Array.from(
    { length: random.nextInteger(8, 14) },
    () => `${generateJapaneseTitle(random)}は${random.pickItem(JAPANESE_PREDICATES)}。`
  ).join('');
}

/** By language tag. */
export const TEXT_GENERATORS = {
  en: { generateParagraph, generateTitle },
  ja: { generateParagraph: generateJapaneseParagraph, generateTitle: generateJapaneseTitle },
};
