import { createServer } from 'node:http';

import { createApiClient } from './client';

let server;

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

async function createClient(handleRequest, onUnauthorized = jest.fn()) {
  server = createServer(handleRequest);
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  const baseUrl = `http://127.0.0.1:${server.address().port}`;
  return createApiClient({ baseUrl, getToken: () => 'secret', onUnauthorized });
}

function respondWith(status, body) {
  return (_request, response) => response.writeHead(status).end(body);
}

it('sends the token as a bearer header', async () => {
  const api = await createClient((request, response) => response.end(JSON.stringify(request.headers)));

  expect(await api.request({ method: 'GET', path: '/' })).toMatchObject({ authorization: 'Bearer secret' });
});

it("rejects with the server's code, status and retry delay", async () => {
  const api = await createClient(
    respondWith(429, '{"code":"rate_limited","message":"","retryAfterSeconds":7}'),
  );

  await expect(api.request({ method: 'GET', path: '/' })).rejects.toMatchObject({
    code: 'rate_limited',
    status: 429,
    retryAfterSeconds: 7,
  });
});

it('rejects with timeout when the server does not answer', async () => {
  const api = await createClient(() => undefined);

  await expect(api.request({ method: 'GET', path: '/', timeoutMs: 20 })).rejects.toMatchObject({
    code: 'timeout',
  });
});

it('rejects with network when the connection drops', async () => {
  const api = await createClient((request) => request.socket.destroy());

  await expect(api.request({ method: 'GET', path: '/' })).rejects.toMatchObject({
    code: 'network',
    status: null,
  });
});

it("does not take a captive portal's page for a response", async () => {
  const api = await createClient(respondWith(200, '<html>Hotel Wi-Fi</html>'));

  await expect(api.request({ method: 'GET', path: '/' })).rejects.toMatchObject({ code: 'invalid_response' });
});

it("does not end the session on a proxy's 401", async () => {
  const onUnauthorized = jest.fn();
  const api = await createClient(respondWith(401, 'Proxy login'), onUnauthorized);

  await api.request({ method: 'GET', path: '/' }).catch(() => undefined);

  expect(onUnauthorized).not.toHaveBeenCalled();
});
