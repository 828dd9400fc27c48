import { once } from 'node:events';
import http from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

type Fault =
  | 'none'
  /** The connection is reset before the server sees the request. */
  | 'reset'
  /** The server processes the request, and its response is discarded. */
  | 'lostResponse'
  | 'captivePortal'
  | 'serverError'
  /** The connection is accepted and never answered. */
  | 'noResponse';

/** A loopback proxy between one device and the API. */
export class FaultProxy {
  fault: Fault = 'none';
  /** Method and path of each request, such as `GET /notes`. */
  readonly routes: string[] = [];
  private readonly interceptors = new Map<string, () => Promise<unknown>>();
  private readonly server = http.createServer((request, response) =>
    this.handleRequest(request, response).catch(() => response.destroy()),
  );

  constructor(private readonly apiUrl: string) {}

  /** Returns the proxy's URL. */
  async start() {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    return `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
  }

  async stop() {
    this.server.closeAllConnections();
    await once(this.server.close(), 'close');
  }

  /** Runs `action` once, after the server has answered `route` and before the device has the response. */
  interceptResponse(route: string, action: () => Promise<unknown>) {
    this.interceptors.set(route, action);
  }

  private async handleRequest(
    request: http.IncomingMessage,
    response: http.ServerResponse,
  ) {
    const { fault } = this;
    this.routes.push(`${request.method} ${request.url!.split('?')[0]}`);
    switch (fault) {
      case 'none':
        return this.forwardRequest(request, response);
      case 'lostResponse':
        await buffer(await this.sendUpstream(request));
        return response.destroy();
      case 'reset':
        return response.destroy();
      case 'captivePortal':
        return response
          .writeHead(200, {
            'content-type': 'text/html',
            date: new Date(0).toUTCString(),
          })
          .end('<html><body>Accept the terms to continue</body></html>');
      case 'serverError':
        return response
          .writeHead(503, { 'content-type': 'application/json' })
          .end(
            JSON.stringify({ errorCode: 'unavailable', detail: 'Try again.' }),
          );
      case 'noResponse':
        return;
    }
  }

  private async forwardRequest(
    request: http.IncomingMessage,
    response: http.ServerResponse,
  ) {
    const route = this.routes.at(-1)!;
    const upstream = await this.sendUpstream(request);
    const body = await buffer(upstream);
    const action = this.interceptors.get(route);
    this.interceptors.delete(route);
    await action?.();
    response.writeHead(upstream.statusCode!, upstream.headers).end(body);
  }

  private async sendUpstream(request: http.IncomingMessage) {
    const upstreamRequest = http.request(this.apiUrl + request.url, {
      method: request.method,
      headers: { ...request.headers, connection: 'close' },
    });
    const [upstream] = await once(request.pipe(upstreamRequest), 'response');
    return upstream as http.IncomingMessage;
  }
}
