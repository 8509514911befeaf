import { once } from 'node:events';
import { createServer } from 'node:http';

import { createHttpClient } from '../http-client';

const server = createServer();

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));

afterAll(() => {
  server.close();
  server.closeAllConnections();
});

/** Sends a request over a real socket. The server answers with the start of a body. */
async function startPartialResponse(signal?) {
  const send = createHttpClient({
    baseUrl: `http://127.0.0.1:${server.address().port}`,
    getToken: () => undefined,
  });
  const outcome = send({ url: '/charts', signal }).catch((error) => error);
  const [, response] = await once(server, 'request');
  await new Promise((resolve) => response.write('{"charts":[', resolve));
  return { outcome, response };
}

it('ends a response that is incomplete after 15 s with a network error', async () => {
  const deadline = new AbortController();
  const createTimeoutSignal = jest
    .spyOn(AbortSignal, 'timeout')
    .mockReturnValueOnce(deadline.signal);
  const { outcome } = await startPartialResponse(new AbortController().signal);

  deadline.abort();

  expect(createTimeoutSignal).toHaveBeenCalledWith(15_000);
  expect(await outcome).toMatchObject({ kind: 'network' });
});

it("ends a response when the caller's signal aborts", async () => {
  const controller = new AbortController();
  const { outcome } = await startPartialResponse(controller.signal);

  controller.abort();

  expect(await outcome).toMatchObject({ kind: 'aborted' });
});

it('reports a connection that breaks during the body as a network error', async () => {
  const { outcome, response } = await startPartialResponse();

  response.destroy();

  expect(await outcome).toMatchObject({ kind: 'network' });
});
