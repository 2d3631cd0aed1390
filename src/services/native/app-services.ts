import { nativeCallService } from './call-service';
import { NativePdfView } from './NativePdfView';
import { createNativePushService } from './push-service';
import { nativeSharing } from './sharing';
import { createNativeSyncServices } from './sync-services';
import type { AppServices } from '../app-services';

export function createNativeServices(apiUrl: string): AppServices {
  return {
    ...createNativeSyncServices(apiUrl),
    sharing: nativeSharing,
    calls: nativeCallService,
    push: createNativePushService(),
    PdfView: NativePdfView,
  };
}
