import { useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE, TEXT_STYLES } from '@/constants/typography';
import { useStores } from '@/hooks/useStores';
import type { Article } from '@/lib/records/article';
import { findTermRanges } from '@/lib/search/findTermRanges';

import { HighlightedText } from './HighlightedText';

const LINE_COUNT = 2;

/** Shows why an article matches. Each row reads its own excerpt, so only visible rows cost a read. */
export function SearchExcerpt({ article, query }: { article: Article; query: string }) {
  const { id, byline } = article;
  const { readExcerpt } = useStores().articleSearch.getState();
  const [excerpt, setExcerpt] = useState<{ articleId: string; text: string } | null>(null);
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  // Reserved from the start, so that rows do not move when their excerpts arrive.
  const minHeight = LINE_COUNT * TEXT_STYLES.caption.lineHeight * fontScale;

  useEffect(() => {
    let isCurrent = true;
    const hasMatch = (text: string) => findTermRanges(text, query).length > 0;
    void readExcerpt(id, query).then((text) => {
      const isBylineMatch = byline !== null && hasMatch(byline) && !hasMatch(text);
      if (isCurrent)
        setExcerpt({ articleId: id, text: isBylineMatch ? `${byline} · ${text}` : text });
    });
    return () => {
      isCurrent = false;
    };
  }, [byline, id, query, readExcerpt]);

  return (
    <HighlightedText
      variant="caption"
      numberOfLines={LINE_COUNT}
      // FlashList recycles this component, so the state can belong to another article.
      text={excerpt?.articleId === id ? excerpt.text : ''}
      query={query}
      style={{ minHeight }}
    />
  );
}
