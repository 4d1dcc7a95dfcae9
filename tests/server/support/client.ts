/** Calls the API over HTTP. A refusal is a reply like any other: `{ status, body, code }`. */
export function createClient(url, token?) {
  async function request(method, path, payload?) {
    const isJson = payload !== undefined && !(payload instanceof FormData);
    const response = await fetch(url + path, {
      method,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(isJson && { 'Content-Type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(payload) : payload,
    });
    const body = response.headers.get('Content-Type')?.includes('json')
      ? await response.json()
      : Buffer.from(await response.arrayBuffer());
    return { status: response.status, headers: response.headers, body, code: body.error?.code };
  }

  return {
    url,
    token,
    request,
    get: (path) => request('GET', path),
    post: (path, payload: unknown = {}) => request('POST', path, payload),
    put: (path, payload) => request('PUT', path, payload),
    patch: (path, payload) => request('PATCH', path, payload),
    delete: (path) => request('DELETE', path),
  };
}

/** The body of a call that must succeed. */
export async function ok(call) {
  const { status, body } = await call;
  if (status >= 300) throw new Error(`Expected success, got ${status} ${JSON.stringify(body)}`);
  return body;
}

export const reasonOf = async (call) => (await call).body.error?.reason;
