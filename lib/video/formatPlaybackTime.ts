/** Formats seconds as `3:00` or `1:02:15`. */
export function formatPlaybackTime(timeSec: number): string {
  const hours = Math.floor(timeSec / 3_600);
  const minutes = String(Math.floor(timeSec / 60) % 60);
  const seconds = String(Math.floor(timeSec) % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}
