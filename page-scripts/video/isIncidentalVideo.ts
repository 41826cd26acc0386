const AD_CONTAINER_SELECTOR = [
  '.ad',
  '.advert',
  '.advertisement',
  '.ad-container',
  '.ad-showing',
  '.adsbygoogle',
  '.ima-ad-container',
  '.jw-flag-ads',
  '.vjs-ad-playing',
  '[data-ad-slot]',
  '[id^="google_ads"]',
].join();

/** Returns whether `element` is a muted looping background, or is marked up as an ad. */
export function isIncidentalVideo(element: HTMLVideoElement): boolean {
  if (element.muted && element.loop && !element.controls) return true;
  const frame = element.ownerDocument.defaultView?.frameElement;
  return [element, frame].some((node) => node?.closest(AD_CONTAINER_SELECTOR));
}
