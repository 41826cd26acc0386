import { createWordSet, normalizeWords } from '@/page-scripts/extraction/text';

export type Direction = 'next' | 'previous';

/** A `word` label says only the direction, and a `prefix` label continues with a title. */
export type LabelKind = 'word' | 'prefix' | 'arrow' | 'doubleArrow';

export interface DirectionLabel {
  direction: Direction;
  kind: LabelKind;
}

const CHINESE_UNITS = [...'页頁章节節篇话話'].flatMap((unit) => [unit, `一${unit}`]);
const JAPANESE_UNITS = ['', 'ページ', '話', '章', '記事', 'エピソード'].flatMap((unit) => [
  unit,
  `${unit}へ`,
  `の${unit}`,
  `の${unit}へ`,
]);
const KOREAN_UNITS = ['', '페이지', '화', '장', '글'];

/** Returns the words that languages without spaces form from a direction and a unit. */
function joinUnits(direction: string, units: string[]): string {
  return units.map((unit) => direction + unit).join(' ');
}

function mapDirections(nextWords: string, previousWords: string): Map<string, Direction> {
  const directions = new Map<string, Direction>();
  for (const word of createWordSet(nextWords)) directions.set(word, 'next');
  for (const word of createWordSet(previousWords)) directions.set(word, 'previous');
  return directions;
}

const DIRECTION_WORDS = mapDirections(
  `next newer siguiente siguientes próximo próxima seguinte suivant suivante suivants weiter vor
  vorwärts nächste nächster nächstes successivo successiva avanti prossimo prossima volgende następna
  następny następne dalej nästa næste neste seuraava další následující következő următorul următoarea
  sonraki ileri berikutnya selanjutnya sau tiếp след следующая следующий следующие далее дальше
  вперед вперёд наступна наступний далі επόμενο επόμενη التالي التالية بعد بعدی הבא अगला ถัดไป
  หน้าถัดไป ตอนถัดไป ตอนต่อไป ${joinUnits('下', CHINESE_UNITS)} ${joinUnits('后', CHINESE_UNITS)}
  ${joinUnits('次', JAPANESE_UNITS)} ${joinUnits('다음', KOREAN_UNITS)}`,
  `prev previous older anterior anteriores précédent précédente précédents zurück vorherige
  vorheriger vorheriges vorige precedente indietro poprzednia poprzedni poprzednie wstecz föregående
  forrige edellinen předchozí előző önceki sebelumnya trước пред предыдущая предыдущий предыдущие
  назад попередня попередній προηγούμενο προηγούμενη السابق السابقة قبل قبلی הקודם पिछला ก่อนหน้า
  หน้าก่อนหน้า ตอนก่อนหน้า ${joinUnits('上', CHINESE_UNITS)} ${joinUnits('前', CHINESE_UNITS)}
  ${joinUnits('前', JAPANESE_UNITS)} ${joinUnits('이전', KOREAN_UNITS)}`
);
const ARROWS = mapDirections('> › → ⟩ ❯ ▶ ► ＞ -> -->', '< ‹ ← ⟨ ❮ ◀ ◄ ＜ <- <--');
const DOUBLE_ARROWS = mapDirections('» >> ≫', '« << ≪');

/** Words that accompany a direction: what it moves by, and "go to the". */
const UNIT_WORDS = createWordSet(`
  go to the page chapter chap ch part episode section lesson post posts entry entries article
  articles story results página pagina capítulo parte chapitre partie seite kapitel teil capitolo
  hoofdstuk strona rozdział sida side stránka kapitola sayfa bölüm halaman bab trang chương theo
  страница глава часть сторінка розділ σελίδα κεφάλαιο الصفحة الفصل صفحه فصل עמוד העמוד פרק הפרק अध्याय
  पृष्ठ 페이지 화 장 글
`);
const MAX_PHRASE_WORD_COUNT = 6;

const STEM_LENGTH = 3;
const WORD_STEMS = new Set(
  [...DIRECTION_WORDS.keys(), ...UNIT_WORDS].map((word) => word.slice(0, STEM_LENGTH))
);
const LATIN_STEM = /^[a-z]{3}$/;

/** Rejects most of a page's links by their first letters, which is much faster than splitting words. */
function mayBePhrase(label: string): boolean {
  const stem = label.slice(0, STEM_LENGTH).toLowerCase();
  return WORD_STEMS.has(stem) || !LATIN_STEM.test(stem);
}

function isUnitWord(word: string): boolean {
  return UNIT_WORDS.has(word) || Number(word) > 0;
}

/** Reads labels such as "Next chapter", "« Zurück", "次のページ" and "›". */
export function parseDirectionLabel(label: string): DirectionLabel | null {
  const arrowDirection = ARROWS.get(label) ?? DOUBLE_ARROWS.get(label);
  if (arrowDirection)
    return { direction: arrowDirection, kind: ARROWS.has(label) ? 'arrow' : 'doubleArrow' };

  if (!mayBePhrase(label)) return null;
  const words = normalizeWords(label).split(' ', MAX_PHRASE_WORD_COUNT);
  let index = 0;
  while (UNIT_WORDS.has(words[index])) index++;
  const direction = DIRECTION_WORDS.get(words[index]);
  if (!direction) return null;
  if (words.slice(index + 1).every(isUnitWord)) return { direction, kind: 'word' };
  // Without a unit or a colon, the word may be part of a headline: "Next year's harvest".
  const hasUnit = [words[index - 1], words[index + 1]].some(
    (word) => UNIT_WORDS.has(word) && word.length > 3
  );
  return hasUnit || /^\S+ ?[:：]/.test(label) ? { direction, kind: 'prefix' } : null;
}
