import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { SiteTile } from '@/components/ui/SiteTile';
import { useAppStore, useStores } from '@/hooks/useStores';
import type { Article } from '@/lib/records/article';

export const THUMBNAIL_SIZE = 72;

/** Shows the article's stored lead image, or its site's tile when there is none. */
export function ArticleThumbnail({ article }: { article: Article }) {
  const { id, url, leadImageUrl } = article;
  const { getImageUri } = useStores().images.getState();
  const imagesRevision = useAppStore('images', (state) => state.revision);
  const [thumbnail, setThumbnail] = useState<{ articleId: string; uri: string } | null>(null);

  useEffect(() => {
    if (!leadImageUrl) return;
    let isCurrent = true;
    void getImageUri(id, leadImageUrl).then((uri) => {
      if (isCurrent && uri) setThumbnail({ articleId: id, uri });
    });
    return () => {
      isCurrent = false;
    };
  }, [getImageUri, id, leadImageUrl, imagesRevision]);

  // FlashList recycles this component, so the state can belong to another article.
  if (thumbnail?.articleId !== id) return <SiteTile url={url} size={THUMBNAIL_SIZE} />;
  return (
    <Image
      source={thumbnail.uri}
      recyclingKey={id}
      cachePolicy="memory"
      autoplay={false}
      draggable={false}
      alt=""
      style={styles.image}
    />
  );
}

const styles = StyleSheet.create({
  image: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: THUMBNAIL_SIZE / 4 },
});
