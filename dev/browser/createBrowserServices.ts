import { createFakeAppWindow } from '@/dev/fakes/createFakeAppWindow';
import { createFakeIncomingLinks } from '@/dev/fakes/createFakeIncomingLinks';
import { createFakeCastService } from '@/dev/fakes/createFakeCastService';
import { createFakeNetworkStatus } from '@/dev/fakes/createFakeNetworkStatus';
import { createFakePdfPrinter } from '@/dev/fakes/createFakePdfPrinter';
import { createFakeScreenReader } from '@/dev/fakes/createFakeScreenReader';
import { createFakeSummarizer } from '@/dev/fakes/createFakeSummarizer';
import { createFakeSyncDirectory } from '@/dev/fakes/createFakeSyncDirectory';
import { createFakeWebsiteData } from '@/dev/fakes/createFakeWebsiteData';
import { writeSampleHistory } from '@/dev/samples/sampleHistory';
import { writeSampleLibrary } from '@/dev/samples/writeSampleLibrary';
import { createBatchSyncStore } from '@/lib/sync/createBatchSyncStore';
import { createHttpClient } from '@/services/createHttpClient';
import { expoCrypto } from '@/services/native/expoCrypto';
import type { Services } from '@/services/Services';

import { browserDocumentPicker } from './browserDocumentPicker';
import { createPersistentStorage, createTemporaryStorage } from './createBrowserStorage';
import { createElementVideo } from './createElementVideo';
import { createFrameWebView } from './createFrameWebView';
import { createPreviewSearchIndex } from './createPreviewSearchIndex';
import { downloadShareSheet } from './downloadShareSheet';
import { simulateFontScale } from './simulateFontScale';
import { convertToLocalUrl } from './siteUrls';

/** Returns the browser preview's services. docs/testing.md lists the query parameters. */
export async function createBrowserServices(): Promise<Services> {
  const parameters = new URLSearchParams(location.search);
  if (parameters.has('fontScale')) simulateFontScale(Number(parameters.get('fontScale')));

  const networkStatus = createFakeNetworkStatus(!parameters.has('offline'));
  addEventListener('online', () => networkStatus.setOnline(true));
  addEventListener('offline', () => networkStatus.setOnline(false));

  async function fetchSampleFile(url: string, init: RequestInit) {
    if (!networkStatus.isOnline()) throw new TypeError(`Cannot fetch url "${url}" while offline`);
    const response = await fetch(convertToLocalUrl(url), init);
    // A constructed Response has no URL, so the client reports the requested one.
    return new Response(response.body, response);
  }

  const sampleArticleCount = Number(parameters.get('library'));
  const sampleVisitCount = Number(parameters.get('history'));
  const hasSampleData = sampleArticleCount > 0 || sampleVisitCount > 0;
  const services: Services = {
    ...(hasSampleData ? createTemporaryStorage() : await createPersistentStorage()),
    appWindow: createFakeAppWindow(),
    castService: createFakeCastService(parameters.get('cast')),
    crypto: expoCrypto,
    documentPicker: browserDocumentPicker,
    httpClient: createHttpClient(fetchSampleFile),
    incomingLinks: createFakeIncomingLinks(parameters.get('sharedText')),
    networkStatus,
    pdfPrinter: createFakePdfPrinter(parameters.get('printer')),
    screenReader: createFakeScreenReader(parameters.has('screenReader')),
    searchIndex: createPreviewSearchIndex(parameters.get('searchIndex')),
    shareSheet: downloadShareSheet,
    summarizer: createFakeSummarizer(parameters.get('summarizer')),
    syncStore: createBatchSyncStore(
      parameters.has('androidBackup') ? 'backup' : 'cloud',
      createFakeSyncDirectory(parameters.get('sync')),
      expoCrypto
    ),
    websiteData: createFakeWebsiteData(parameters.get('incognito') !== 'unsupported'),
    Video: createElementVideo(parameters.get('player')),
    WebView: createFrameWebView(networkStatus.isOnline),
  };
  if (sampleArticleCount > 0) await writeSampleLibrary(services, sampleArticleCount);
  if (sampleVisitCount > 0) await writeSampleHistory(services, sampleVisitCount);
  // bench/interface times the launch from here, after the samples have been generated.
  performance.mark('servicesReady');
  return services;
}
