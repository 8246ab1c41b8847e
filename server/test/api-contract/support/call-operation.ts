/** Gives an acknowledgement, or the refusal of the connection, the shape of an HTTP response. */
async function emitEvent(client, { name }, { body }) {
  const reply = await client.openSocket().then(
    socket => socket.emitWithAck(name, body).finally(() => socket.disconnect()),
    connectionError => connectionError.data,
  );
  return {
    status: reply.status ?? 200,
    body: reply.result,
    text: JSON.stringify(reply),
  };
}

async function sendRequest(
  client,
  { method, path },
  { params, query = {}, body, file },
) {
  const filledPath = path.replaceAll(/{(\w+)}/g, (_, name) =>
    encodeURIComponent(String(params[name]).toWellFormed()),
  );
  // An array repeats its parameter.
  const queryEntries = Object.entries(query).flatMap(([name, value]) =>
    [value].flat().map(item => [name, item]),
  );
  const response = await client
    .sendRequest(method, `${filledPath}?${new URLSearchParams(queryEntries)}`)
    // The console's own routes require its Origin and its cookie.
    .use(request => request.set('origin', new URL(request.url).origin))
    .set('cookie', client.token ? `crewlight_session=${client.token}` : '')
    .type(file ? 'application/octet-stream' : 'json')
    .send(file ?? JSON.stringify(body))
    .responseType('blob');
  const text = Buffer.isBuffer(response.body) ? response.body.toString() : '';
  return {
    status: response.status,
    contentType: response.type,
    body: response.type === 'application/json' ? JSON.parse(text) : undefined,
    text,
  };
}

/** Sends `input` (`params`, `query`, and `body` or `file`) to a route or socket event. */
export const callOperation = (client, operation, input) =>
  operation.isSocketEvent
    ? emitEvent(client, operation, input)
    : sendRequest(client, operation, input);
