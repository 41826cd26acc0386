export type Direction = 'next' | 'previous';

/** A `word` label says only the direction, and a `prefix` label continues with a title. */
export type LabelKind = 'word' | 'prefix' | 'arrow' | 'doubleArrow';

export interface DirectionLabel {
  direction: Direction;
  kind: LabelKind;
}

function joinAlternatives(alternatives: string): string {
  return `(?:${alternatives.trim().split(/\s+/).join('|')})`;
}

const NOUN = joinAlternatives(`
  page chapter chap ch part episode section lesson posts? entry entries articles? story results?
  \\d+ p[aá]gina cap[ií]tulo parte chapitre partie seite kapitel teil capitolo hoofdstuk strona
  rozdział sida side str[aá]nk?a kapitola sayfa bölüm halaman bab trang chương страница глава часть
  сторінка розділ σελίδα κεφάλαιο الصفحة الفصل صفحه فصل ה?עמוד ה?פרק अध्याय पृष्ठ
`);

const WORDS: Record<Direction, string> = {
  next: joinAlternatives(`
    next older forward siguientes? pr[oó]xim[oa] seguinte suivante?s? weiter vor vorwärts
    nächste[rs]? successiv[oa] avanti prossim[oa] volgende następn[aye] dalej nästa næste neste
    seuraava další následující következő următoa?r(?:ul|ea)? sonraki ileri berikutnya selanjutnya sau
    tiếp(?:\\stheo)? след(?:ующ(?:ая|ий|ие))? далее дальше впер[её]д наступн(?:а|ий) далі επόμεν[οη]
    التالية? بعدی? הבא अगला ถัดไป (?:หน้า|ตอน)(?:ถัดไป|ต่อไป) [下后後]一?[页頁章节節篇话話]
    次(?:へ|の?(?:ページ|話|章|記事|エピソード|\\d+件)へ?)? 다음\\s?(?:페이지|화|장|글)?
  `),
  previous: joinAlternatives(`
    prev(?:ious)? newer anterior(?:es)? précédente?s? zurück vorherige[rs]? vorige precedente indietro
    poprzedni[ae]? wstecz föregående forrige edellinen předchozí előző önceki sebelumnya trước
    пред(?:ыдущ(?:ая|ий|ие))? назад попередн(?:я|ій) προηγούμεν[οη] السابقة? قبلی? הקודם पिछला
    (?:หน้า|ตอน)?ก่อนหน้า [上前]一?[页頁章节節篇话話]
    前(?:へ|の?(?:ページ|話|章|記事|エピソード|\\d+件)へ?)? 이전\\s?(?:페이지|화|장|글)?
  `),
};

const ARROWS: Record<Direction, { single: RegExp; double: RegExp }> = {
  next: { single: /^(?:[>›→⟩❯▶►＞]|-+>)$/, double: /^(?:»|>>|≫)$/ },
  previous: { single: /^(?:[<‹←⟨❮◀◄＜]|<-+)$/, double: /^(?:«|<<|≪)$/ },
};

const PATTERNS = (['next', 'previous'] as const).map((direction) => ({
  direction,
  phrase: new RegExp(`^(?:go to (?:the )?)?(${NOUN} )?${WORDS[direction]}( ${NOUN})*( |$)`),
}));

/** Reads labels such as "Next chapter", "« Zurück", "次のページ" and "›". */
export function parseDirectionLabel(label: string): DirectionLabel | null {
  const words = label
    .toLowerCase()
    .replace(/[\s!-/:-@[-`{-~«»\u2010-\u2bff＜＞：]+/g, ' ')
    .trim();
  for (const { direction, phrase } of PATTERNS) {
    if (ARROWS[direction].single.test(label)) return { direction, kind: 'arrow' };
    if (ARROWS[direction].double.test(label)) return { direction, kind: 'doubleArrow' };
    const match = phrase.exec(words);
    if (!match) continue;
    const [matchedText, leadingNoun, trailingNoun] = match;
    if (matchedText === words) return { direction, kind: 'word' };
    // Without a noun or a colon, the word may begin a headline: "Next year's harvest".
    if (leadingNoun || trailingNoun || /^\S+ ?[:：]/.test(label)) {
      return { direction, kind: 'prefix' };
    }
  }
  return null;
}
