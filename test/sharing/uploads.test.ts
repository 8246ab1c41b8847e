import { MINUTE_MS } from '@crewlight/client-core/format/durations';
import { createRequestError } from '../fakes/fake-shift-server';
import { createPhoneOnShift, USER_ID } from './support/simulated-phone';

function listRequests(phone, resource) {
  return phone.server.requests.filter(request => request.resource === resource);
}

function refuseRequests({ server }, path, error) {
  const { handleRequest } = server;
  server.handleRequest = (userId, request) => {
    if (request.url.startsWith(path)) {
      throw error;
    }
    return handleRequest(userId, request);
  };
}

async function reconnectPhone(phone) {
  phone.setNetwork('online');
  await phone.advanceTime();
}

it('uploads each offline shift before its fixes, oldest first', async () => {
  const phone = await createPhoneOnShift({ network: 'offline' });
  phone.emitPosition(0);
  phone.getSession().endShift();
  await phone.getSession().startShift();
  phone.emitPosition(500);

  await reconnectPhone(phone);

  expect(phone.server.requests.map(request => request.resource)).toEqual([
    'time',
    'shifts',
    'fixes',
    'time',
    'shifts',
    'fixes',
  ]);
});

it('uploads a long queue in batches of 200', async () => {
  const phone = await createPhoneOnShift({ network: 'offline' });
  for (let index = 0; index < 450; index += 1) {
    phone.emitPosition(index * 150);
  }

  await reconnectPhone(phone);

  expect(
    listRequests(phone, 'fixes').map(({ body }) => body.fixes.length),
  ).toEqual([200, 200, 50]);
});

it('sends the same batch again after a lost reply', async () => {
  const phone = await createPhoneOnShift();
  phone.network = 'losesReplies';
  phone.emitPosition();
  await phone.advanceTime();

  await reconnectPhone(phone);

  const [firstRequest, ...retries] = listRequests(phone, 'fixes');
  expect(retries).toEqual([firstRequest]);
});

it.each([400, 403, 413, 500])('keeps a fix queued after a %i', async status => {
  const phone = await createPhoneOnShift();
  refuseRequests(phone, '/fixes', createRequestError(status, 'refused'));

  phone.emitPosition();
  await phone.advanceTime();

  expect(phone.getSnapshot()).toMatchObject({
    queuedFixCount: 1,
    hasUploadFailed: true,
  });
});

it('retries after the shift has ended, without a connectivity event', async () => {
  const phone = await createPhoneOnShift({ network: 'offline' });
  phone.emitPosition();
  phone.getSession().endShift();
  await phone.advanceTime();

  phone.network = 'online';
  await phone.advanceTime(MINUTE_MS);

  expect(phone.server.fixes).toHaveLength(1);
});

it('stops sharing when the server has ended the shift', async () => {
  const phone = await createPhoneOnShift();

  phone.server.listShifts(USER_ID)[0].endedAt = new Date().toISOString();
  await phone.advanceTime(1.5 * MINUTE_MS);

  expect(phone.getSnapshot()).toMatchObject({
    state: 'offShift',
    shifts: [{ automaticEndReason: 'endedByServer' }],
  });
});

it('stops sharing when the server permanently refuses the shift', async () => {
  const phone = await createPhoneOnShift({ network: 'offline' });
  refuseRequests(phone, '/shifts', createRequestError(409, 'dataDeleted'));
  phone.emitPosition();

  await reconnectPhone(phone);

  expect(phone.getSnapshot()).toMatchObject({
    state: 'offShift',
    queuedFixCount: 0,
  });
});

it('keeps the shift when a proxy refuses it', async () => {
  const phone = await createPhoneOnShift({ network: 'offline' });
  refuseRequests(phone, '/shifts', createRequestError(400, 'unknown'));
  phone.emitPosition();

  await reconnectPhone(phone);

  expect(phone.getSnapshot()).toMatchObject({
    state: 'sharing',
    queuedFixCount: 1,
  });
});

it('uploads an offline acknowledgement of the tracking notice once', async () => {
  const phone = await createPhoneOnShift({ network: 'offline' });
  await phone.getSession().acceptDisclosure(3);
  phone.restartApp();

  await reconnectPhone(phone);
  await phone.advanceTime(2 * MINUTE_MS);

  expect(listRequests(phone, 'company').map(({ body }) => body)).toEqual([
    { version: 3 },
  ]);
});
