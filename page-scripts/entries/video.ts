import type { VideoScriptOptions } from '@/lib/video/videoProtocol';

function listFrames(parent: Window): Window[] {
  const frames = Array.from({ length: parent.length }, (_item, index) => parent[index]);
  return [...frames, ...frames.flatMap(listFrames)];
}

/** Delivers a command to the video observers. The app can inject only into the main frame. */
export function main({ videoCommand, targetOrigin }: VideoScriptOptions): void {
  if (['/', '*'].includes(targetOrigin)) window.postMessage({ videoCommand }, '*');
  if (targetOrigin === '/') return;
  for (const frame of listFrames(window)) frame.postMessage({ videoCommand }, targetOrigin);
}
