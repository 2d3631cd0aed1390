import type { AppServices } from '../app-services';
import { NativePdfView } from './NativePdfView';
import { nativeSharing } from './sharing';
import { createNativeSyncServices } from './sync-services';

export function createNativeServices(apiUrl: string): AppServices {
  return { ...createNativeSyncServices(apiUrl), sharing: nativeSharing, PdfView: NativePdfView };
}
