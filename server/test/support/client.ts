import { randomUUID } from 'node:crypto';
import { buildUpload } from './builders.js';

/** Wraps `fetchPath(path, init)`. Every call resolves to `{ status, headers, body }`. */
export function createClient(fetchPath, token?) {
  async function send(method, path, { body, headers } = {}) {
    const response = await fetchPath(path, {
      method,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'Content-Type': 'application/json' }),
        ...headers,
      },
      body: typeof body === 'string' ? body : JSON.stringify(body),
    });
    const text = await response.text();
    return { status: response.status, headers: response.headers, body: text && JSON.parse(text) };
  }

  function createSessionClient({ status, body }) {
    if (status !== 200) throw new Error(`Expected a session, received ${status}: ${body.message}`);
    return { ...createClient(fetchPath, body.idToken), session: body };
  }

  return {
    send,
    signIn: async (email = 'ana@example.com') =>
      createSessionClient(
        await send('POST', '/auth/google', { body: { idToken: `dev:${email}` } }),
      ),
    refreshSession: async () => createSessionClient(await send('POST', '/auth/refresh')),
    getPage: (since = 0) => send('GET', `/charts?since=${since}`),
    listCharts: async () => (await send('GET', '/charts')).body.charts,
    putChart: (id = randomUUID(), overrides = {}) =>
      send('PUT', `/charts/${id}`, { body: buildUpload(overrides) }),
    deleteChart: (id, version, writeId = randomUUID()) =>
      send('DELETE', `/charts/${id}?version=${version}&writeId=${writeId}`),
  };
}
