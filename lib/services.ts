import type { Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';
import type { Functions } from 'firebase/functions';
import type { ComponentType } from 'react';

import type { MediaStore } from './media/mediaStore';
import type { PushService } from './push/pushService';

export interface FirebaseClients {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

export interface PdfViewerProps {
  uri: string;
  onLoad(): void;
  onError(): void;
}

/** What an entry point hands to `AppRoot`. */
export interface Services extends FirebaseClients {
  mediaStore: MediaStore;
  pushService: PushService;
  PdfViewer: ComponentType<PdfViewerProps>;
  /** The address of the public pages, without a trailing slash. */
  publicBaseUrl: string;
  publisherEmail: string;
  /** The prefix of stored file names, with a trailing slash. iOS changes it on every update. */
  documentDirectoryUri: string;
}
