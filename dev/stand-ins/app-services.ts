import type { AppServices } from '@/src/services/app-services';

import { BrowserPdfView } from './BrowserPdfView';
import { FakePushService } from './push-service';
import { browserSharing } from './sharing';
import { createBrowserSyncServices } from './sync-services';

export function createBrowserServices(apiUrl: string): AppServices {
  return {
    ...createBrowserSyncServices(apiUrl),
    sharing: browserSharing,
    push: new FakePushService(),
    PdfView: BrowserPdfView,
  };
}
