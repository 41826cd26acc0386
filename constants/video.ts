import { USER_AGENT } from './http';

export const POSITION_SAVE_INTERVAL_MS = 5_000;
export const MIN_POSITION_SEC = 5;
export const END_MARGIN_SEC = 10;
/** Covers the standard ad lengths of 6, 15 and 30 seconds. */
export const MAX_AD_DURATION_SEC = 31;
/** One week. Some players give a live stream a huge finite duration. */
export const MAX_MEDIA_TIME_SEC = 604_800;
export const MAX_REPORTED_PLAYLIST_COUNT = 8;

export const JUMP_SEC = { short: 10, medium: 60, long: 600 } as const;
export const MIN_LONG_JUMP_DURATION_SEC = 3_600;
export const PLAYBACK_RATES = [0.5, 0.75, 1, 1.25, 1.5, 1.75, 2] as const;
export const QUALITY_HEIGHTS = [1080, 720, 480] as const;

/** Applies to the first load and to each later wait for data. */
export const PLAYER_LOAD_TIMEOUT_MS = 30_000;
export const CONTROLS_HIDE_DELAY_MS = 3_500;

/** Sent by the stream check and the player. Without headers, Android reuses its previous client. */
export const STREAM_HEADERS = { 'User-Agent': USER_AGENT };

export const PLAYER_COLORS = {
  scrim: '#000000BA',
  button: '#FFFFFF1F',
  track: '#FFFFFF33',
  bufferedTrack: '#FFFFFF52',
} as const;
