import { FakePdfView } from './FakePdfView';
import { createFakeSharing } from './fake-sharing';

/** Returns stand-ins for the members of `AppServices` that are not `SyncServices`. */
export function createScreenServices() {
  return { sharing: createFakeSharing(), PdfView: FakePdfView };
}
