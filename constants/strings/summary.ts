import { MAX_SUMMARY_INPUT_LENGTH } from '@/constants/limits';

import { formatNumber } from './common';

export const summaryStrings = {
  title: 'Summary',
  summarize: 'Summarize',
  summarizeArticle: 'Summarize Article',
  inProgress: 'Summarizing on this device',
  disclaimer: 'Written on this device. It can contain mistakes.',
  truncated: `Covers the first ${formatNumber(MAX_SUMMARY_INPUT_LENGTH)} characters.`,
  unavailable: 'Summary unavailable on this device.',
  unavailableHint: 'Try a shorter passage, or try again later',
  saveWithArticle: 'Save Summary and Article',
  saved: 'Summary saved',
  deleted: 'Summary deleted',
} as const;
