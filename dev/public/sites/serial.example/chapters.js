const TITLES = [
  'The Ledger',
  'Forty Stones',
  'The Halfway Post',
  'A Borrowed Mule',
  'Weights and Measures',
  'The Toll House',
  'Rain',
  'The Second Cart',
  'What the Miller Knew',
  'Night Crossing',
  'The Long Field',
  'The Salt Road',
  'Low Water',
  'A False Receipt',
  'The Ferry',
  'Three Lamps',
  'Market Day',
  'The Surveyor',
  'Thin Ice',
  'An Honest Scale',
  'The Upper Town',
  'Letters',
  'The Broken Axle',
  'Snow on the Pass',
  'The Customs Shed',
  'A Debt Repaid',
  'Thaw',
  'The Way Down',
  'Sixty Stones',
  'The Last Entry',
];
const PARAGRAPHS = [
  'The causeway came up out of the sea a stone at a time, and the carters counted them aloud. At forty they could start. At sixty they would be late.',
  'She had the ledger under her coat and the wrong boots on. Behind her the town was putting out its lamps; ahead there was only the sound of water leaving.',
  'Nobody spoke again until the halfway post, where the custom was to touch the iron and not look back. It was colder than she expected, and worn as smooth as a spoon.',
  'The salt rode in the second cart under three layers of sailcloth. It weighed more on wet days, and there were men along the road who bought only when it was dry.',
  'At noon they stopped beside a wall that had once belonged to a house. The mule ate the garden. The oldest carter divided a loaf with a piece of string, and gave her the end.',
  'She added the column twice and got two answers, neither of which she liked. Somewhere between the pans and the toll house a sack had learned to walk.',
  'Toward evening the road began to climb, and the wheels changed their note. From the first bend she could see the whole bay, shining and empty, like a plate put out to dry.',
  'The innkeeper asked no questions, and charged for it. They slept in the loft above the carts, taking turns to lie awake and listen to the sailcloth.',
  'In the morning there were tracks in the frost that went once around the yard and away uphill. She drew them in the margin, since there was no column for them.',
  'It was said that the road had been laid by people walking home, which explained why it was always shorter in one direction. The carters could not agree on which.',
  'She sharpened the pencil, wrote the date, and sat for some time with the point just above the paper. Then she put down the true figure and closed the book.',
];
const PARAGRAPHS_PER_CHAPTER = 7;

function getChapterTitle(chapterNumber) {
  return `Chapter ${chapterNumber}: ${TITLES[chapterNumber - 1]}`;
}

function createChapterLink(chapterNumber, label) {
  return TITLES[chapterNumber - 1]
    ? `<a href="chapter?n=${chapterNumber}">${label}</a>`
    : '<span></span>';
}

function appendHtml(html) {
  document.querySelector('main').insertAdjacentHTML('beforeend', html);
}

window.renderContents = () => {
  const items = TITLES.map(
    (_title, index) => `<li>${createChapterLink(index + 1, getChapterTitle(index + 1))}</li>`
  );
  appendHtml(`<nav class="toc"><h2>Contents</h2><ul>${items.join('')}</ul></nav>`);
};

window.renderChapter = () => {
  const chapterNumber = Number(new URLSearchParams(location.search).get('n') ?? 1);
  const stride = 1 + Math.floor((chapterNumber - 1) / PARAGRAPHS.length);
  const paragraphs = Array.from(
    { length: PARAGRAPHS_PER_CHAPTER },
    (_item, index) =>
      `<p>${PARAGRAPHS[(chapterNumber - 1 + index * stride) % PARAGRAPHS.length]}</p>`
  );
  document.title = `${getChapterTitle(chapterNumber)} | Serial`;
  appendHtml(`<article><h1>${getChapterTitle(chapterNumber)}</h1>${paragraphs.join('')}</article>
    <nav class="pagination">
      ${createChapterLink(chapterNumber - 1, 'Previous chapter')}
      ${createChapterLink(chapterNumber + 1, 'Next chapter')}
    </nav>`);
};
