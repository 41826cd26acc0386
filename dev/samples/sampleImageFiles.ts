import { toByteArray } from 'base64-js';

import type { ExportImage } from '@/lib/export/epub/EpubBook';

const SCRIPTED_SVG =
  '<svg xmlns="http://www.w3.org/2000/svg" width="2" height="2" onload="alert(1)"><script>alert(2)</script></svg>';

const BYTES_BY_SUBTYPE = {
  png: toByteArray(
    'iVBORw0KGgoAAAANSUhEUgAAAAIAAAACCAIAAAD91JpzAAAACXBIWXMAAAABAAAAAQBPJcTWAAAAD0lEQVR4nGNgqKsHIQgFABm+A/WP1l8ZAAAAAElFTkSuQmCC'
  ),
  jpeg: toByteArray(
    '/9j/4AAQSkZJRgABAgAAAQABAAD/2wBDAAgEBAQEBAUFBQUFBQYGBgYGBgYGBgYGBgYHBwcICAgHBwcGBgcHCAgICAkJCQgICAgJCQoKCgwMCwsODg4RERT/xABMAAEBAAAAAAAAAAAAAAAAAAAABgEBAQAAAAAAAAAAAAAAAAAABQcQAQAAAAAAAAAAAAAAAAAAAAARAQAAAAAAAAAAAAAAAAAAAAD/wAARCAACAAIDASIAAhEAAxEA/9oADAMBAAIRAxEAPwCZALJ+/9k='
  ),
  gif: toByteArray('R0lGODlhAQABAIAAAAAAAP///yH5BAEAAAAALAAAAAABAAEAAAIBRAA7'),
  webp: toByteArray(
    'UklGRjgAAABXRUJQVlA4ICwAAACQAQCdASoCAAIAAgA0JaACdLoAA5gA/u8pR8TxdvIb/6MP/xpH/GkfDmAAAA=='
  ),
  avif: toByteArray(
    'AAAAIGZ0eXBhdmlmAAAAAGF2aWZtaWYxbWlhZk1BMUIAAAD5bWV0YQAAAAAAAAAvaGRscgAAAAAAAAAAcGljdAAAAAAAAAAAAAAAAFBpY3R1cmVIYW5kbGVyAAAAAA5waXRtAAAAAAABAAAAHmlsb2MAAAAARAAAAQABAAAAAQAAASEAAAAeAAAAKGlpbmYAAAAAAAEAAAAaaW5mZQIAAAAAAQAAYXYwMUNvbG9yAAAAAGppcHJwAAAAS2lwY28AAAAUaXNwZQAAAAAAAAACAAAAAgAAABBwaXhpAAAAAAMICAgAAAAMYXYxQ4EADAAAAAATY29scm5jbHgAAgACAAIAAAAAF2lwbWEAAAAAAAAAAQABBAECgwQAAAAmbWRhdAoJAAAAAAZ//MAgMhEQAMAAAAKAAAIDUuySDx/RpA=='
  ),
  'svg+xml': new TextEncoder().encode(SCRIPTED_SVG),
};

/** A tiny image of each type that the library stores. */
export const SAMPLE_IMAGE_FILES: ExportImage[] = Object.entries(BYTES_BY_SUBTYPE).map(
  ([subtype, bytes], index) => ({
    url: `https://example.org/media/${index}`,
    mimeType: `image/${subtype}`,
    bytes,
  })
);

export const SAMPLE_IMAGES_HTML = SAMPLE_IMAGE_FILES.map(
  ({ url, mimeType }) => `<img src="${url}" alt="${mimeType}">`
).join('');
