import type { ComponentType } from 'react';

import type { CallService } from './call-service';
import type { PdfViewProps } from './pdf-view';
import type { PushService } from './push-service';
import type { SharingService } from './sharing';
import type { SyncServices } from './sync-services';

/** The device capabilities that an entry point passes to `registerApp`. */
export type AppServices = SyncServices & {
  sharing: SharingService;
  push: PushService;
  calls: CallService;
  PdfView: ComponentType<PdfViewProps>;
};
