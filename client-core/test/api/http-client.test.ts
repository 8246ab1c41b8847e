import axios, { AxiosError } from 'axios';
import { createHttpClient } from '../../src/api/http-client';

/** Node's adapter cannot return a Blob, so this one answers as a browser does. */
function requestRefusedDownload(status, responseText) {
  axios.defaults.adapter = config =>
    Promise.reject(
      new AxiosError('Request failed', 'ERR_BAD_RESPONSE', config, null, {
        status,
        data: new Blob([responseText]),
      }),
    );
  const client = createHttpClient({
    serverUrl: '',
    getToken: () => null,
    onSessionFailure: jest.fn(),
  });
  return client.sendRequest({
    url: '/reports/mileage/export',
    responseType: 'blob',
  });
}

it('reads the error code of a refused download', async () => {
  await expect(
    requestRefusedDownload(422, '{"code":"reportTooLarge"}'),
  ).rejects.toMatchObject({
    failure: { status: 422, code: 'reportTooLarge' },
  });
});

it("keeps the status of a proxy's error page", async () => {
  await expect(
    requestRefusedDownload(502, '<h1>Bad Gateway</h1>'),
  ).rejects.toMatchObject({
    failure: { status: 502, code: 'unknown' },
  });
});
