import { HOUR_MS } from '@crewlight/client-core/format/durations';
import {
  findSharingAdvisories,
  findSharingLimits,
} from '../../src/screens/my-day/sharing-issues';
import { createPhoneOnShift, START_TIME_MS } from './support/simulated-phone';

it('reports no limit before the first prompt', async () => {
  const phone = await createPhoneOnShift({
    permissions: { location: 'undetermined' },
  });

  expect(findSharingLimits(phone.getSnapshot())).toEqual([]);
});

it.each([
  [11, []],
  [12, ['longShift']],
])(
  'after %i hours on shift, advises %j',
  async (hourCount, expectedAdvisories) => {
    const phone = await createPhoneOnShift();

    const advisories = findSharingAdvisories(
      phone.getSnapshot(),
      START_TIME_MS + hourCount * HOUR_MS,
    );

    expect(advisories).toEqual(expectedAdvisories);
  },
);

it('advises that the full queue dropped fixes', async () => {
  const phone = await createPhoneOnShift({ network: 'offline' });

  for (let index = 0; index <= 5_000; index += 1) {
    phone.emitPosition(index * 150);
  }

  expect(findSharingAdvisories(phone.getSnapshot(), Date.now())).toEqual([
    'droppedFixes',
  ]);
});
