import type { VideoScriptOptions } from '@/lib/video/videoProtocol';

import { VideoTracker } from './VideoTracker';

/** Media events do not bubble, but a capturing listener on the document receives them. */
const DISCOVERY_EVENTS = ['load', 'loadstart', 'loadedmetadata', 'play', 'timeupdate'];

const trackersByElement = new WeakMap<Element, VideoTracker>();
const attachedTrackers = new Set<VideoTracker>();

/** A paused video fires no event when it leaves the document. */
function releaseDetachedTrackers() {
  for (const tracker of attachedTrackers) {
    if (tracker.isAttached) continue;
    tracker.reportRemoval();
    attachedTrackers.delete(tracker);
  }
}

function trackVideo(element: HTMLVideoElement) {
  const tracker = trackersByElement.get(element) ?? new VideoTracker(element);
  if (attachedTrackers.has(tracker)) return;
  releaseDetachedTrackers();
  trackersByElement.set(element, tracker);
  attachedTrackers.add(tracker);
  tracker.reportState();
}

// Compares names, since `instanceof` fails for an element of another frame.
function inspectElement(element: Element) {
  if (element.localName === 'video') trackVideo(element as HTMLVideoElement);
  if (element.localName !== 'iframe') return;
  const { contentDocument } = element as HTMLIFrameElement;
  if (contentDocument) observeDocument(contentDocument);
}

function handleDiscoveryEvent({ target }: Event) {
  inspectElement(target as Element);
}

function observeDocument(target: Document) {
  for (const type of DISCOVERY_EVENTS) target.addEventListener(type, handleDiscoveryEvent, true);
  target.querySelectorAll('video, iframe').forEach(inspectElement);
}

function handleMessage({ data, source }: MessageEvent<Partial<VideoScriptOptions> | null>) {
  const isFromMainFrame = source === window || source === window.top;
  if (!isFromMainFrame || !data?.videoCommand) return;
  releaseDetachedTrackers();
  for (const tracker of attachedTrackers) tracker.runCommand(data.videoCommand);
}

/** Reports the videos of this document and its same-origin frames, from their events alone. */
export function observeVideos(): void {
  window.addEventListener('message', handleMessage);
  // A page that returns from the back-forward cache fires no media event.
  window.addEventListener('pageshow', ({ persisted }) => {
    if (persisted) attachedTrackers.forEach((tracker) => tracker.reportState());
  });
  observeDocument(document);
}
