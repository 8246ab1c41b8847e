import { untrackRequest } from './capture';

/** The pages, the session, the clock and the base map keep working in every state. */
const UNAFFECTED_PATH =
  /^\/(console|preview|auth|time|socket\.io|geo\/(map|tiles))(\/|$)/;

const NAME_SUFFIX = ' Featherstonehaugh-Oyelaran de la Fuente';
const ADDRESS_SUFFIX =
  ', Rear Building, Entrance C, Industrial Estate North-West';
const SENTENCE_SUFFIX =
  ' and check the circulation pump in the second basement before the caretaker leaves';
const LONG_SUFFIXES = {
  name: NAME_SUFFIX,
  displayName: NAME_SUFFIX,
  unitName: NAME_SUFFIX,
  actorName: NAME_SUFFIX,
  subjectName: NAME_SUFFIX,
  geofenceName: NAME_SUFFIX,
  address: ADDRESS_SUFFIX,
  formattedAddress: ADDRESS_SUFFIX,
  targetAddress: ADDRESS_SUFFIX,
  title: SENTENCE_SUFFIX,
  note: SENTENCE_SUFFIX.repeat(3),
  text: SENTENCE_SUFFIX.repeat(3),
};

function lengthenField(key, value) {
  return typeof value === 'string' ? value + (LONG_SUFFIXES[key] ?? '') : value;
}

function clearField(key, value) {
  if (Array.isArray(value)) {
    return [];
  }
  if (['nextCursor', 'firstPosition', 'lastPosition'].includes(key)) {
    return null;
  }
  return typeof value === 'number' ? 0 : value;
}

/** Answers with the server's response, each field of which passes through `transformField`. */
async function transformResponse(route, transformField) {
  const response = await route.fetch();
  const json = JSON.parse(await response.text(), transformField);
  await route.fulfill({ status: response.status(), json });
}

const ROUTE_HANDLERS = {
  loading: (route, page) => untrackRequest(page, route.request()),
  error: route =>
    route.fulfill({
      status: 503,
      json: { code: 'databaseUnavailable', message: 'Injected failure' },
    }),
  empty: route => transformResponse(route, clearField),
  long: route => transformResponse(route, lengthenField),
};

/** Applies `stateName` to the page's next GET requests. `empty` affects only `scene.emptyPath`. */
export async function interceptReads(page, stateName, scene) {
  const isAffected = ({ pathname }) =>
    !UNAFFECTED_PATH.test(pathname) &&
    (stateName !== 'empty' || scene.emptyPath.test(pathname));
  await page.route(isAffected, route =>
    route.request().method() === 'GET'
      ? ROUTE_HANDLERS[stateName](route, page)
      : route.fallback(),
  );
}

/** Returns a step that answers the requests for `path` with `json`, until the scene ends. */
export const replaceResponse = (path, json) => page =>
  page.route(
    ({ pathname }) => pathname.endsWith(path),
    route => route.fulfill({ json }),
  );

/** Returns a step that applies `stateName` to the requests for `path`, until the scene ends. */
export const interceptRequests = (path, stateName) => page =>
  page.route(
    ({ pathname }) => pathname.endsWith(path),
    route => ROUTE_HANDLERS[stateName](route, page),
  );

/** Returns a step after which each page of `path` has a next page, until the scene ends. */
export const addNextPage = path => page =>
  page.route(
    ({ pathname }) => pathname === path,
    route =>
      transformResponse(route, (key, value) =>
        key === 'nextCursor' ? 'next' : value,
      ),
  );

/** One report on 80 units. */
export const logFleetReport = replaceResponse('/audit-events', {
  events: Array.from({ length: 80 }, (_, index) => ({
    id: String(index),
    action: 'reportViewed',
    actorName: 'Marta Roth',
    subjectName: `Van ${80 - index}`,
    occurredAt: '2026-03-02T09:00:00.000Z',
  })),
  nextCursor: null,
});

/** No screen can render this event. */
export const corruptAuditLog = replaceResponse('/audit-events', {
  events: [null],
  nextCursor: null,
});

export function restoreReads(page) {
  return page.unrouteAll({ behavior: 'ignoreErrors' });
}
