import { useEffect, useState } from 'react';

import { readerStrings } from '@/constants/strings/reader';
import { useOpenArticle } from '@/hooks/useOpenArticle';
import { useReaderEvent } from '@/hooks/useReaderEvent';
import { useStores } from '@/hooks/useStores';
import { createDataUri } from '@/lib/images/articleImage';
import { createImageLoader } from '@/lib/images/imageLoader';
import { useServices } from '@/services/ServicesContext';

import { ImageViewer } from './ImageViewer';

/** Answers the document's image requests, and shows a tapped image full screen. */
export function ArticleImages() {
  const { viewStore, articleId, previewCache } = useOpenArticle();
  const { httpClient } = useServices();
  const { images, network } = useStores();
  const { sendCommand } = viewStore.getState();
  const [loadPreviewImage] = useState(() => createImageLoader(previewCache, httpClient));
  const [openImage, setOpenImage] = useState<{ uri: string; alt: string } | null>(null);

  function loadImage(url: string) {
    return articleId ? images.getState().loadImage(articleId, url) : loadPreviewImage(url);
  }

  useReaderEvent(viewStore, 'imageRequest', async ({ url }) => {
    const image = await loadImage(url);
    sendCommand(
      image.status === 'loaded'
        ? { type: 'showImage', url, dataUri: createDataUri(image) }
        : { type: 'showImageFailure', url, message: readerStrings.imageFailures[image.status] }
    );
  });

  useReaderEvent(viewStore, 'imagePress', async ({ url, alt }) => {
    if (url.startsWith('data:')) return setOpenImage({ uri: url, alt });
    const image = await loadImage(url);
    if (image.status === 'loaded') setOpenImage({ uri: createDataUri(image), alt });
  });

  useEffect(
    () => network.subscribe(({ isOnline }) => isOnline && sendCommand({ type: 'retryImages' })),
    [network, sendCommand]
  );

  return openImage && <ImageViewer {...openImage} onClose={() => setOpenImage(null)} />;
}
