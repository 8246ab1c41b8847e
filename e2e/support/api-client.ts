/** Each method resolves to the JSON body and throws on an error status. */
export function createApiClient(token?, baseUrl = process.env.E2E_API_URL) {
  async function sendRequest(method, path, body?) {
    const response = await fetch(baseUrl + path, {
      method,
      headers: {
        'content-type': 'application/json',
        ...(token && { authorization: `Bearer ${token}` }),
      },
      body: body && JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    }
    return text ? JSON.parse(text) : undefined;
  }
  return {
    get: (path, query = {}) =>
      sendRequest('GET', `${path}?${new URLSearchParams(query)}`),
    post: (path, body?) => sendRequest('POST', path, body),
    put: (path, body?) => sendRequest('PUT', path, body),
    patch: (path, body?) => sendRequest('PATCH', path, body),
    delete: path => sendRequest('DELETE', path),
  };
}

export function createGatewayClient() {
  return createApiClient(process.env.E2E_GATEWAY_TOKEN);
}
