import type { SharingService } from '@/src/services/sharing';

function startDownload(href: string, fileName: string): void {
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
}

/** Downloads what a phone would pass to its share sheet. */
export const browserSharing: SharingService = {
  async shareFile({ uri, sharedFileName }) {
    startDownload(uri, sharedFileName);
  },
  async shareText(text) {
    startDownload(`data:text/plain;charset=utf-8,${encodeURIComponent(text)}`, 'Emberproof.txt');
  },
};
