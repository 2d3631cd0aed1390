import type { AppServices } from '@/src/services/app-services';

import { BrowserPdfView } from './BrowserPdfView';
import { createBrowserCallService } from './call-service';
import { FakePushService } from './push-service';
import { browserSharing } from './sharing';
import { createBrowserSyncServices } from './sync-services';

export function createBrowserServices(apiUrl: string): AppServices {
  return {
    ...createBrowserSyncServices(apiUrl),
    sharing: browserSharing,
    calls: createBrowserCallService(),
    push: new FakePushService(),
    PdfView: BrowserPdfView,
  };
}
