import { FakePushService } from '@/dev/stand-ins/push-service';

import { FakeCallService } from './fake-call-service';
import { createFakeSharing } from './fake-sharing';
import { FakePdfView } from './FakePdfView';

/** Returns stand-ins for the members of `AppServices` that are not `SyncServices`. */
export function createScreenServices() {
  return {
    sharing: createFakeSharing(),
    calls: new FakeCallService(),
    push: new FakePushService(),
    PdfView: FakePdfView,
  };
}
