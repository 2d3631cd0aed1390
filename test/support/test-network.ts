import axios, { AxiosError } from 'axios';

/** A route handler that fails like a timeout. */
export function dropRequest() {
  throw new AxiosError('The test network dropped the request', AxiosError.ECONNABORTED);
}

/** A route handler that lets the server process the request, and then fails like a timeout. */
export async function dropResponse({ forwardRequest }) {
  await forwardRequest();
  dropRequest();
}

/** A route handler that never responds. */
export function stallRequest() {
  return new Promise(() => {});
}

export function buildErrorResponse(status, code) {
  return { status, data: { code, message: `Stubbed ${code}` } };
}

function rejectOnAbort(signal) {
  return new Promise((_resolve, reject) =>
    signal?.addEventListener('abort', () => reject(new axios.CanceledError())),
  );
}

/** Sits between the app and `serverAdapter`. It is also the app's `NetworkMonitor`. */
export class TestNetwork {
  /** The requests sent while online, as `{ route, body, params, headers }`. */
  requests = [];
  private serverAdapter;
  private isConnected = true;
  private listeners = new Set();
  private interceptors = [];

  constructor(serverAdapter) {
    this.serverAdapter = serverAdapter;
  }

  async isOnline() {
    return this.isConnected;
  }

  subscribeToChanges(listener) {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  setOnline(isOnline) {
    this.isConnected = isOnline;
    this.listeners.forEach((listener) => listener(isOnline));
  }

  /**
   * Answers the next `times` requests whose route starts with `routePrefix`, such as `POST /sync/push`.
   * `handler` receives the request and its `forwardRequest`, and returns `{ status = 200, data = '' }`.
   * Returns the function that removes the handler.
   */
  interceptRoute(routePrefix, handler, { times = Infinity } = {}) {
    const interceptor = { routePrefix, handler, remainingCount: times };
    this.interceptors.unshift(interceptor);
    return () => {
      interceptor.remainingCount = 0;
    };
  }

  removeInterceptors() {
    this.interceptors = [];
  }

  listRequests(routePrefix) {
    return this.requests.filter(({ route }) => route.startsWith(routePrefix));
  }

  httpAdapter = async (config) => {
    if (!this.isConnected) {
      throw new AxiosError('The test network is offline', AxiosError.ERR_NETWORK);
    }
    const result = await Promise.race([this.handleRequest(config), rejectOnAbort(config.signal)]);
    const response = { status: 200, data: '', headers: {}, ...result, config };
    if (config.validateStatus?.(response.status) === false) {
      throw new AxiosError(`Status ${response.status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
    }
    return response;
  };

  private async handleRequest(config) {
    const route = `${config.method.toUpperCase()} ${config.url}`;
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    const request = { route, body, params: config.params, headers: config.headers.toJSON() };
    const forwardRequest = () => this.serverAdapter({ ...config, validateStatus: null });
    this.requests.push(request);

    const interceptor = this.interceptors.find(
      ({ routePrefix, remainingCount }) => remainingCount > 0 && route.startsWith(routePrefix),
    );
    if (!interceptor) {
      return forwardRequest();
    }
    interceptor.remainingCount -= 1;
    return interceptor.handler({ ...request, forwardRequest });
  }
}
