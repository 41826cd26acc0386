import type { ReaderEvent } from '@/lib/reader/readerProtocol';
import { postMessageToApp } from '@/page-scripts/postMessageToApp';

export const postEvent = postMessageToApp<ReaderEvent>;
