import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { FullScreenMessage } from '@/components/ui/FullScreenMessage';
import { LoadingState } from '@/components/ui/LoadingState';
import { browserStrings } from '@/constants/strings/browser';
import { commonStrings } from '@/constants/strings/common';
import { conversionStrings } from '@/constants/strings/conversion';
import { readerStrings } from '@/constants/strings/reader';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useStores } from '@/hooks/useStores';
import { getDisplayHostname } from '@/lib/address/getDisplayHostname';
import type { ArticleContent } from '@/lib/records/article';
import type { LinkConversion, LinkFailure } from '@/store/convertWhenLoaded';

import { BackgroundConverter } from './BackgroundConverter';

interface Props {
  url: string;
  onLoad(content: ArticleContent): void;
  onRetry(): void;
}

/** Converts a linked page for a preview, and shows its loading and failure states. */
export function LinkLoader({ url, onLoad, onRetry }: Props) {
  const { network } = useStores();
  const { openBrowser } = useAppNavigation();
  const [failure, setFailure] = useState<LinkFailure | 'offline' | null>(
    network.getState().isOnline ? null : 'offline'
  );
  const hostname = getDisplayHostname(url);
  const retryButton = <Button label={commonStrings.tryAgain} onPress={onRetry} />;

  function handleResult(result: LinkConversion) {
    if ('content' in result) onLoad(result.content);
    else setFailure(network.getState().isOnline ? result.failure : 'offline');
  }

  switch (failure) {
    case null:
      return (
        <>
          <BackgroundConverter url={url} onResult={handleResult} />
          <LoadingState message={readerStrings.converting(hostname)} />
        </>
      );
    case 'offline':
      return (
        <FullScreenMessage
          icon="cloud-offline-outline"
          title={commonStrings.noConnection}
          message={readerStrings.offlineMessage}
        >
          {retryButton}
        </FullScreenMessage>
      );
    case 'loadFailed':
    case 'timeout':
      return (
        <FullScreenMessage
          icon="alert-circle-outline"
          title={browserStrings.loadFailed.title}
          message={browserStrings.loadFailed.message(hostname)}
        >
          {retryButton}
        </FullScreenMessage>
      );
    default:
      return (
        <FullScreenMessage
          icon="reader-outline"
          title={conversionStrings.failures[failure]}
          message={readerStrings.cannotConvertMessage}
        >
          <Button label={readerStrings.openInBrowser} onPress={() => openBrowser(url)} />
        </FullScreenMessage>
      );
  }
}
