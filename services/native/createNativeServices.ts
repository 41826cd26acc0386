import AsyncStorage from '@react-native-async-storage/async-storage';
import { Paths } from 'expo-file-system';
import { WebView } from 'react-native-webview';

import { createHttpClient } from '@/services/createHttpClient';
import type { Services } from '@/services/Services';

import { createAppleSummarizer } from './createAppleSummarizer';
import { createExpoFileSystem } from './createExpoFileSystem';
import { createExpoSearchIndex } from './createExpoSearchIndex';
import { createNativeScreenReader } from './createNativeScreenReader';
import { createNativeWebsiteData } from './createNativeWebsiteData';
import { createIncomingLinks } from './createIncomingLinks';
import { createNetInfoStatus } from './createNetInfoStatus';
import { createPlatformSyncStore } from './createPlatformSyncStore';
import { createSystemCastService } from './createSystemCastService';
import { expoCrypto } from './expoCrypto';
import { expoDocumentPicker } from './expoDocumentPicker';
import { expoPdfPrinter } from './expoPdfPrinter';
import { expoShareSheet } from './expoShareSheet';
import { nativeAppWindow } from './nativeAppWindow';
import { NativeVideo } from './NativeVideo';

export function createNativeServices(): Services {
  return {
    appWindow: nativeAppWindow,
    cacheFiles: createExpoFileSystem(Paths.cache),
    castService: createSystemCastService(),
    crypto: expoCrypto,
    documentFiles: createExpoFileSystem(Paths.document),
    documentPicker: expoDocumentPicker,
    httpClient: createHttpClient(fetch),
    incomingLinks: createIncomingLinks(),
    keyValueStorage: AsyncStorage,
    networkStatus: createNetInfoStatus(),
    pdfPrinter: expoPdfPrinter,
    screenReader: createNativeScreenReader(),
    searchIndex: createExpoSearchIndex(Paths.cache),
    shareSheet: expoShareSheet,
    summarizer: createAppleSummarizer(),
    syncStore: createPlatformSyncStore(),
    websiteData: createNativeWebsiteData(),
    Video: NativeVideo,
    WebView,
  };
}
