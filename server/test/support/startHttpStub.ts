import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';

/** A loopback server that records requests and answers each with `respond(request)`. */
export async function startHttpStub(respond) {
  const requests = [];
  const httpServer = createServer(async (request, response) => {
    const recordedRequest = {
      url: new URL(request.url, 'http://127.0.0.1'),
      headers: request.headers,
      body: await text(request),
    };
    requests.push(recordedRequest);
    const { status, body } = respond(recordedRequest);
    response.writeHead(status).end(body);
  });
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => httpServer.close());
  return { baseUrl: `http://127.0.0.1:${httpServer.address().port}`, requests };
}
