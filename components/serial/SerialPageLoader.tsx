import { BackgroundConverter } from '@/components/reader/BackgroundConverter';
import { useAppStore } from '@/hooks/useStores';

/** Converts the pages of a serial. It is mounted at the root, so saving continues on any screen. */
export function SerialPageLoader() {
  const pageRequest = useAppStore('serial', (state) => state.pageRequest);
  return pageRequest && <BackgroundConverter key={pageRequest.url} {...pageRequest} />;
}
