import * as v from 'valibot';

export interface LivePageScriptOptions {
  isBackground: boolean;
}

export const livePageEventSchema = v.variant('type', [
  v.object({ type: v.literal('documentStart') }),
  v.object({ type: v.literal('title'), title: v.string() }),
]);
export type LivePageEvent = v.InferOutput<typeof livePageEventSchema>;
