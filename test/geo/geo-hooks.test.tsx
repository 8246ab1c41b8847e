import { RequestError } from '@crewlight/client-core/api/api-failure';
import { FormattersContext } from '@crewlight/client-core/format/formatters';
import { useAddress } from '@crewlight/client-core/geo/use-address';
import { useAddressSearch } from '@crewlight/client-core/geo/use-address-search';
import { useRoadRoute } from '@crewlight/client-core/geo/use-road-route';
import { createI18n } from '@crewlight/client-core/locales/i18n';
import { act, renderHook } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Provider } from 'react-redux';
import { buildFormatters } from '../../client-core/test/support/build-formatters';
import { createTestStore } from '../../client-core/test/support/test-store';

const FROM = { lat: 38.5, lon: -120.2 };
const TO = { lat: 40.7, lon: -120.95 };
const HOUSE = { precision: 'house', name: 'Markt 5', settlement: 'Aachen' };
const ROUTE = {
  distanceM: 1_500,
  durationS: 240,
  polyline: '_p~iF~ps|U_ulLnnqC',
};

const i18n = createI18n('en');
const formatters = buildFormatters();
const sendRequest = jest.fn();

const advanceTime = (durationMs = 1_000) =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Lets a debounce delay pass, and then the request that follows it. */
async function waitForResponse() {
  await advanceTime();
  await advanceTime();
}

function failRequests(status, code) {
  sendRequest.mockRejectedValue(
    new RequestError({ status, code, message: code }),
  );
}

async function renderGeoHook(useHook, initialProps) {
  const store = createTestStore({ httpClient: { sendRequest } });
  const wrapper = ({ children }) => (
    <Provider store={store}>
      <I18nextProvider i18n={i18n}>
        <FormattersContext value={formatters}>{children}</FormattersContext>
      </I18nextProvider>
    </Provider>
  );
  const hook = renderHook(useHook, { initialProps, wrapper });
  await waitForResponse();
  return hook;
}

beforeEach(() => {
  jest.useFakeTimers();
  sendRequest.mockReset();
});

describe('useAddress', () => {
  it('keeps the address while a moved point is looked up', async () => {
    sendRequest
      .mockResolvedValueOnce(HOUSE)
      .mockReturnValue(new Promise(() => undefined));
    const { result, rerender } = await renderGeoHook(useAddress, FROM);

    rerender(TO);
    await advanceTime();

    expect(result.current.addressText).toBe('Markt 5, Aachen');
  });

  it('falls back to coordinates when the server is unreachable', async () => {
    failRequests(null, 'unreachable');

    const { result } = await renderGeoHook(useAddress, FROM);

    expect(result.current.addressText).toBe('38.50000, -120.20000');
  });
});

describe('useAddressSearch', () => {
  it('sends one request for text that is typed without a pause', async () => {
    sendRequest.mockResolvedValue([HOUSE]);
    const { result, rerender } = await renderGeoHook(useAddressSearch, '');

    for (const text of ['Ma', 'Mar', 'Markt ']) {
      rerender(text);
      await advanceTime(100);
    }
    await waitForResponse();

    expect(sendRequest.mock.calls).toMatchObject([
      [{ params: { query: 'Markt' } }],
    ]);
    expect(result.current.results).toEqual([HOUSE]);
  });

  it('drops the results as soon as the text is cleared', async () => {
    sendRequest.mockResolvedValue([HOUSE]);
    const { result, rerender } = await renderGeoHook(useAddressSearch, 'Markt');

    rerender('');

    expect(result.current).toEqual({
      results: [],
      isSearching: false,
      message: null,
    });
  });

  it('says when nothing matches', async () => {
    sendRequest.mockResolvedValue([]);

    const { result } = await renderGeoHook(useAddressSearch, 'Markt');

    expect(result.current.message).toMatch(/^No address found/);
  });

  it('says when no map is loaded', async () => {
    failRequests(409, 'mapNotLoaded');

    const { result } = await renderGeoHook(useAddressSearch, 'Markt');

    expect(result.current.message).toMatch(/until your operator loads a map/);
  });
});

describe('useRoadRoute', () => {
  const useRouteTo = to => useRoadRoute(FROM, to);

  it('returns the decoded line and its summary', async () => {
    sendRequest.mockResolvedValue(ROUTE);

    const { result } = await renderGeoHook(useRouteTo, TO);

    expect(result.current).toMatchObject({
      route: { points: [FROM, TO] },
      summary: '1.5\u00a0km by road · about 4\u00a0min',
    });
  });

  it('replaces the route with the reason when a new destination has none', async () => {
    sendRequest.mockResolvedValueOnce(ROUTE);
    const { result, rerender } = await renderGeoHook(useRouteTo, TO);

    failRequests(422, 'noRoute');
    rerender({ lat: 1, lon: 1 });
    await waitForResponse();

    expect(result.current).toMatchObject({
      route: null,
      errorMessage: 'There is no way to drive between these two points.',
      canRetry: false,
    });
  });

  it('loads the route on a retry after a timeout', async () => {
    failRequests(null, 'timeout');
    const { result } = await renderGeoHook(useRouteTo, TO);

    sendRequest.mockResolvedValue(ROUTE);
    act(() => result.current.retry());
    await waitForResponse();

    expect(result.current.route.distanceM).toBe(1_500);
  });
});
