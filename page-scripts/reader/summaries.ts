import { summaryStrings } from '@/constants/strings/summary';

import { postEvent } from './postEvent';

const CARD_CLASS = 'summary-card';

function createSummaryCard({ id, text }: { id: string; text: string }): HTMLElement {
  const label = document.createElement('b');
  label.textContent = summaryStrings.title;
  const excerpt = document.createElement('span');
  excerpt.textContent = text;

  const card = document.createElement('button');
  card.className = CARD_CLASS;
  card.append(label, excerpt);
  card.addEventListener('click', (event) => {
    event.stopPropagation();
    postEvent({ type: 'summaryPress', summaryId: id });
  });
  return card;
}

/** Shows the saved summaries above the article, outside its indexed text. */
export function showSummaries(article: Element, summaries: { id: string; text: string }[]): void {
  for (const card of document.querySelectorAll(`.${CARD_CLASS}`)) card.remove();
  article.before(...summaries.map(createSummaryCard));
}
