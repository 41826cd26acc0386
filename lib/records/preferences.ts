import * as v from 'valibot';

import { THEME_NAMES } from '@/constants/colors';
import {
  LINE_SPACING_RANGE,
  LINE_WIDTH_RANGE,
  READER_BACKGROUNDS,
  READER_FONTS,
  TEXT_SIZE_RANGE,
} from '@/constants/reader';
import { SEARCH_ENGINE_IDS } from '@/constants/searchEngines';

function createRangeSchema(range: { min: number; max: number }) {
  return v.pipe(v.number(), v.minValue(range.min), v.maxValue(range.max));
}

// Every field has its own fallback, so a corrupt or missing value loses only itself.
const readerSettingsSchema = v.object({
  font: v.fallback(v.picklist(READER_FONTS), 'literata'),
  /** `null` until the user picks one: the background then follows the appearance. */
  background: v.fallback(v.nullable(v.picklist(READER_BACKGROUNDS)), null),
  textSize: v.fallback(createRangeSchema(TEXT_SIZE_RANGE), 18),
  lineSpacing: v.fallback(createRangeSchema(LINE_SPACING_RANGE), 1.6),
  lineWidth: v.fallback(createRangeSchema(LINE_WIDTH_RANGE), 66),
});
export type ReaderSettings = v.InferOutput<typeof readerSettingsSchema>;
export const DEFAULT_READER_SETTINGS = v.parse(readerSettingsSchema, {});

export const preferencesSchema = v.object({
  browsingMode: v.fallback(v.picklist(['standard', 'incognito']), 'standard'),
  theme: v.fallback(v.picklist(THEME_NAMES), 'sky'),
  appearance: v.fallback(v.picklist(['auto', 'light', 'dark']), 'auto'),
  searchEngine: v.fallback(v.picklist(SEARCH_ENGINE_IDS), 'duckduckgo'),
  syncEnabled: v.fallback(v.boolean(), false),
  reader: v.fallback(readerSettingsSchema, DEFAULT_READER_SETTINGS),
});
export type Preferences = v.InferOutput<typeof preferencesSchema>;
export type BrowsingMode = Preferences['browsingMode'];
export const DEFAULT_PREFERENCES = v.parse(preferencesSchema, {});
