import type { CryptoProvider } from './CryptoProvider';
import type { DocumentPicker } from './DocumentPicker';
import type { FileSystem } from './FileSystem';
import type { HttpClient } from './HttpClient';
import type { IncomingLinks } from './IncomingLinks';
import type { KeyValueStorage } from './KeyValueStorage';
import type { NetworkStatus } from './NetworkStatus';
import type { PdfPrinter } from './PdfPrinter';
import type { SearchIndex } from './SearchIndex';
import type { ShareSheet } from './ShareSheet';
import type { Summarizer } from './Summarizer';
import type { SyncStore } from './SyncStore';
import type { WebsiteData } from './WebsiteData';

/** The services that are not React components. Stores are created from these. */
export interface CoreServices {
  /** Files that the system may delete when storage is low. */
  cacheFiles: FileSystem;
  crypto: CryptoProvider;
  documentFiles: FileSystem;
  documentPicker: DocumentPicker;
  httpClient: HttpClient;
  incomingLinks: IncomingLinks;
  keyValueStorage: KeyValueStorage;
  networkStatus: NetworkStatus;
  pdfPrinter: PdfPrinter;
  searchIndex: SearchIndex;
  shareSheet: ShareSheet;
  summarizer: Summarizer;
  syncStore: SyncStore;
  websiteData: WebsiteData;
}
