import { MINUTE_MS } from '@crewlight/client-core/format/durations';
import fc from 'fast-check';
import { createSimulatedPhone } from './support/simulated-phone';

const USER_IDS = ['jonas', 'amira'];
const FIX_SPACING_M = 150;

/** Each action changes the phone and the model, which predicts what the server must receive. */
const ACTIONS = {
  move(phone, model) {
    model.positionCount += 1;
    // The accuracy serves as the fix's sequence number.
    phone.emitPosition(model.positionCount * FIX_SPACING_M, {
      accuracyM: model.positionCount,
    });
    if (model.state === 'sharing') {
      model.fixes.push({
        userId: phone.userId,
        accuracyM: model.positionCount,
      });
    }
  },
  async startOrResume(phone, model) {
    if (model.state === 'paused') {
      phone.getSession().setPaused(false);
    } else {
      await phone.getSession().startShift();
    }
    model.state = 'sharing';
  },
  pause(phone, model) {
    phone.getSession().setPaused(true);
    model.state = model.state === 'offShift' ? 'offShift' : 'paused';
  },
  endShift(phone, model) {
    phone.getSession().endShift();
    model.state = 'offShift';
  },
  switchUser(phone, model, userId) {
    phone.endSession();
    phone.signIn(userId);
    model.state = 'offShift';
  },
  restartApp: phone => phone.restartApp(),
  setNetwork: (phone, _model, network) => phone.setNetwork(network),
};

function createStepArbitrary(weight, action, values = [undefined]) {
  const arbitrary = fc.record({
    action: fc.constant(action),
    value: fc.constantFrom(...values),
    // The short delays put the next action inside a request.
    delayMs: fc.constantFrom(1, 10, 30, 50, 500, 35_000),
  });
  return { weight, arbitrary };
}

const stepsArbitrary = fc.array(
  fc.oneof(
    createStepArbitrary(10, 'move'),
    createStepArbitrary(4, 'startOrResume'),
    createStepArbitrary(2, 'pause'),
    createStepArbitrary(1, 'endShift'),
    createStepArbitrary(1, 'switchUser', USER_IDS),
    createStepArbitrary(2, 'restartApp'),
    createStepArbitrary(2, 'setNetwork', ['online']),
    createStepArbitrary(2, 'setNetwork', [
      'offline',
      'losesReplies',
      'refusesToken',
    ]),
  ),
  { minLength: 20, maxLength: 60, size: 'max' },
);

async function runSteps(phone, steps) {
  const model = { state: 'offShift', positionCount: 0, fixes: [] };
  phone.signIn(USER_IDS[0]);
  for (const [index, { action, value, delayMs }] of steps.entries()) {
    await ACTIONS[action](phone, model, value);
    await phone.advanceTime(delayMs);
    // A 401 has ended the session.
    if (phone.userId === null) {
      phone.setNetwork('online');
      ACTIONS.switchUser(phone, model, USER_IDS[index % USER_IDS.length]);
    }
  }
  return model;
}

function getSequenceNumbers(fixes, userId) {
  return fixes.filter(fix => fix.userId === userId).map(fix => fix.accuracyM);
}

it('delivers exactly the fixes recorded while sharing, once, in order and to their own user', async () => {
  const clockErrorArbitrary = fc.constantFrom(
    0,
    20 * MINUTE_MS,
    -20 * MINUTE_MS,
  );
  const property = fc.asyncProperty(
    stepsArbitrary,
    clockErrorArbitrary,
    async (steps, clockErrorMs) => {
      const phone = createSimulatedPhone();
      phone.changeDeviceClock(clockErrorMs);

      const model = await runSteps(phone, steps);
      phone.endSession();
      phone.setNetwork('online');
      await phone.advanceTime();

      for (const userId of USER_IDS) {
        ACTIONS.switchUser(phone, model, userId);
        await phone.advanceTime(MINUTE_MS);
        expect(getSequenceNumbers(phone.server.fixes, userId)).toEqual(
          getSequenceNumbers(model.fixes, userId),
        );
      }
      expect(phone.server.rejectedFixCount).toBe(0);
    },
  );

  await fc.assert(property, { seed: 20270112, numRuns: 150 });
});
