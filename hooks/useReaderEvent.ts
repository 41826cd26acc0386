import { useEffect, useEffectEvent } from 'react';

import type { ReaderEvent } from '@/lib/reader/readerProtocol';
import type { ArticleViewStore } from '@/store/articleViewStore';

type EventOfType<Type> = Extract<ReaderEvent, { type: Type }>;

/** Calls `listener` for each event of the given type from the Reader's document. */
export function useReaderEvent<Type extends ReaderEvent['type']>(
  viewStore: ArticleViewStore,
  type: Type,
  listener: (event: EventOfType<Type>) => void
): void {
  const handleEvent = useEffectEvent((event: ReaderEvent) => {
    if (event.type === type) listener(event as EventOfType<Type>);
  });
  useEffect(
    () => viewStore.getState().addEventListener((event) => handleEvent(event)),
    [viewStore]
  );
}
