import type { ReactNode } from 'react';

import { commonStrings } from '@/constants/strings/common';
import { useAppStore } from '@/hooks/useStores';
import type { CollectionName } from '@/lib/storage/collectionFile';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { LoadingState } from './LoadingState';
import { ScreenScrollView } from './ScreenScrollView';

interface Props {
  collection: CollectionName;
  loadingMessage: string;
  children: ReactNode;
}

/** Renders `children` once a collection has loaded, and its loading or error state until then. */
export function CollectionGate({ collection, loadingMessage, children }: Props) {
  const status = useAppStore(collection, (state) => state.status);
  const loadRecords = useAppStore(collection, (state) => state.loadRecords);

  if (status === 'ready') return children;
  if (status === 'loading') return <LoadingState message={loadingMessage} />;
  return (
    <ScreenScrollView isCentered>
      <EmptyState
        icon="alert-circle-outline"
        title={commonStrings.storage[status]}
        message={commonStrings.storage.unchanged}
      >
        {status === 'readFailed' && <Button label={commonStrings.tryAgain} onPress={loadRecords} />}
      </EmptyState>
    </ScreenScrollView>
  );
}
