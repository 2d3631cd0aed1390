import type { Page } from '@playwright/test';

/**
 * Simulates airplane mode for the API alone. Playwright's `setOffline` would also block
 * reloading the app, and would stall the socket without closing it.
 */
export async function installNetworkControl(page: Page, apiUrl: string) {
  const isApiUrl = (url: URL) => url.port === new URL(apiUrl).port;
  const sockets = [];
  let isOffline = false;

  await page.addInitScript(() => {
    Object.defineProperty(navigator, 'onLine', {
      get: () => sessionStorage.getItem('networkState') !== 'offline',
    });
  });
  await page.routeWebSocket(isApiUrl, async (socket) => {
    if (isOffline) {
      await socket.close();
    } else {
      sockets.push(socket, socket.connectToServer());
    }
  });

  function announceNetworkState(networkState: 'online' | 'offline') {
    return page.evaluate((state) => {
      sessionStorage.setItem('networkState', state);
      window.dispatchEvent(new Event(state));
    }, networkState);
  }

  return {
    async goOffline() {
      isOffline = true;
      await page.route(isApiUrl, (route) => route.abort('internetdisconnected'));
      await announceNetworkState('offline');
      await Promise.all(sockets.splice(0).map((socket) => socket.close()));
    },
    async goOnline() {
      isOffline = false;
      await page.unroute(isApiUrl);
      await announceNetworkState('online');
    },
  };
}
