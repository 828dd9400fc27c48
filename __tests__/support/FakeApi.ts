import axios, { AxiosError, type InternalAxiosRequestConfig } from 'axios';

import { buildSnapshot, EPOCH } from './factories';

interface RecordedRequest {
  /** Method and path, such as `GET /fairs`. */
  route: string;
  params: unknown;
  body: any;
}

export interface FakeResponse {
  status?: number;
  body?: unknown;
}

type Responder = (
  request: RecordedRequest,
) => FakeResponse | Promise<FakeResponse>;

/**
 * Answers the requests of every axios client created after it. A route with no
 * response fails as a network error, so the app is offline by default.
 */
export class FakeApi {
  readonly requests: RecordedRequest[] = [];
  private readonly responders = new Map<string, Responder>();

  constructor() {
    axios.defaults.adapter = config => this.handleRequest(config);
  }

  on(route: string, response: FakeResponse | Responder) {
    this.responders.set(
      route,
      typeof response === 'function' ? response : () => response,
    );
  }

  /** Answers the poll with `revisions`, so that the app pulls those that have changed. */
  announce(revisions: Record<string, number>, notifications: unknown[] = []) {
    const delta = buildSnapshot(notifications);
    this.on('GET /notifications', {
      body: { ...delta, epoch: EPOCH, revisions, fairRevision: delta.cursor },
    });
  }

  private async handleRequest(config: InternalAxiosRequestConfig) {
    const request = {
      route: `${config.method?.toUpperCase()} ${config.url}`,
      params: config.params,
      body: config.data && JSON.parse(config.data),
    };
    this.requests.push(request);
    const responder = this.responders.get(request.route);
    if (responder === undefined) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const { status = 200, body } = await responder(request);
    const headers = { date: new Date().toUTCString() };
    return {
      status,
      statusText: '',
      data: JSON.stringify(body),
      headers,
      config,
    };
  }
}
