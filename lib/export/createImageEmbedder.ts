import { createDataUri } from '@/lib/images/articleImage';

import { createByteCounter } from './createByteCounter';
import type { ExportImage } from './epub/EpubBook';
import type { ExportFormat } from './exportFormats';

/** Returns a function that encodes an image as a `data:` URI. Each copy counts toward the limit. */
export function createImageEmbedder(format: ExportFormat): (image: ExportImage) => string {
  const countBytes = createByteCounter(format);
  return (image) => {
    countBytes(image.bytes.length);
    return createDataUri({ ...image, status: 'loaded' });
  };
}
