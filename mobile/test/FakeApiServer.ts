import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { Server } from 'socket.io';
import { API_BASE_PATH } from '../src/api/configureApiClient';
import type { ErrorCode } from '../src/api/generated/types.gen';

/** Throw this from a handler to answer with an error. */
export class ResponseError extends Error {
  constructor(
    readonly status: number,
    readonly code: ErrorCode,
  ) {
    super(code);
  }
}

/** Return this from a handler to close the connection without a response. */
export const LOST_RESPONSE = Symbol('lost response');

/** Test photos are text, so a pattern is enough to read a multipart body. */
function parseMultipartFields(bodyText) {
  const fields = {};
  for (const [, name, fileHeaders, value] of bodyText.matchAll(
    /; name="(\w+)"(.*?)\r\n\r\n(.*?)\r\n--/gs,
  )) {
    fields[name] = fileHeaders ? [...(fields[name] ?? []), value] : value;
  }
  return fields;
}

async function readRequest(request) {
  const [path, queryText] = request.url.replace(API_BASE_PATH, '').split('?');
  const bodyText = await text(request);
  const isMultipart = request.headers['content-type']?.startsWith('multipart/');
  return {
    route: `${request.method} ${path}`,
    query: Object.fromEntries(new URLSearchParams(queryText)),
    token: request.headers.authorization?.replace('Bearer ', ''),
    body: isMultipart ? parseMultipartFields(bodyText) : JSON.parse(bodyText || 'null'),
  };
}

/** An HTTP server that holds records and scripted errors, and no business rules. */
export class FakeApiServer {
  httpServer = createServer((request, response) => this.handleRequest(request, response));
  socketServer = new Server(this.httpServer, {
    path: `${API_BASE_PATH}/socket.io`,
    addTrailingSlash: false,
    serveClient: false,
    allowRequest: (_request, callback) => callback(null, this.isReachable),
  });
  /** Every request that reached the server, oldest first. */
  requests = [];
  isReachable = true;
  origin = '';
  private handlers = [];

  async start() {
    await once(this.httpServer.listen(0, '127.0.0.1'), 'listening');
    this.origin = `http://127.0.0.1:${this.httpServer.address().port}`;
  }

  stop() {
    void this.socketServer.close();
    this.httpServer.closeAllConnections();
  }

  /** Ends the socket connections as a lost network does, so the app reconnects. */
  dropSockets() {
    for (const socket of this.socketServer.sockets.sockets.values()) socket.conn.close();
  }

  /** `route` is like `GET /installations/:id`. The latest matching handler answers. */
  setHandler(route, handler, { isOneTime = false } = {}) {
    const pattern = new RegExp(`^${route.replace(':id', '(?<id>[^/]+)')}$`);
    this.handlers.unshift({ pattern, handler, isOneTime });
  }

  setResponse(route, body) {
    this.setHandler(route, () => body);
  }

  setError(route, status: number, code: ErrorCode, options) {
    this.setHandler(route, () => Promise.reject(new ResponseError(status, code)), options);
  }

  listRequests(route) {
    return this.requests.filter((request) => request.route === route);
  }

  private runHandler(request) {
    const entry = this.handlers.find(({ pattern }) => pattern.test(request.route));
    if (!entry) throw new ResponseError(404, 'not_found');
    if (entry.isOneTime) this.handlers = this.handlers.filter((other) => other !== entry);
    return entry.handler({ ...request, params: entry.pattern.exec(request.route).groups });
  }

  private async handleRequest(httpRequest, response) {
    if (!this.isReachable) return response.destroy();
    const sendJson = (status, body) =>
      response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
    try {
      const request = await readRequest(httpRequest);
      this.requests.push(request);
      const body = await this.runHandler(request);
      if (body === LOST_RESPONSE) return response.destroy();
      sendJson(body === undefined ? 204 : 200, body);
    } catch (error) {
      if (error instanceof ResponseError)
        return sendJson(error.status, { code: error.code, message: error.code });
      // The app aborts its uploads when it closes.
      if (error.code !== 'ECONNRESET') throw error;
    }
  }
}
