import type { ReaderTarget } from '@/lib/reader/ReaderTarget';

import { ReaderPage } from './ReaderPage';
import { useReaderBackNavigation } from './useReaderBackNavigation';
import { useReaderHistory } from './useReaderHistory';

interface Props {
  /** Later changes are ignored; change the `key` to show another target. */
  initialTarget: ReaderTarget;
  /** Set when the Reader is a pane of another screen rather than the whole window. */
  isEmbedded?: boolean;
  onClose(): void;
}

export function Reader({ initialTarget, isEmbedded = false, onClose }: Props) {
  const history = useReaderHistory(initialTarget, onClose);
  useReaderBackNavigation(history, isEmbedded);

  return <ReaderPage key={history.pageKey} history={history} isEmbedded={isEmbedded} />;
}
