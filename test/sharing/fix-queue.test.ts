import { createMemoryStorage } from '../../dev/fakes/fake-storage';
import { createFixQueue } from '../../src/services/sharing/records/fix-queue';

function buildFix(recordedAtMs, shiftId = 'shift-1') {
  return { shiftId, recordedAtMs, reading: { lat: 52, lon: 7, accuracyM: 8 } };
}

function createQueueWithFixes(fixCount) {
  const storage = createMemoryStorage();
  const queue = createFixQueue(storage, 'fixes');
  for (let index = 0; index < fixCount; index += 1) {
    queue.appendFix(buildFix(index));
  }
  return { storage, queue };
}

function peekTimes(queue, maxFixCount) {
  return queue
    .peekBatch('shift-1', maxFixCount)
    .fixes.map(fix => fix.recordedAtMs);
}

function countCharactersOfAppend(fixCount) {
  const { storage, queue } = createQueueWithFixes(fixCount);
  const setItem = jest.spyOn(storage, 'setItem');
  const getItem = jest.spyOn(storage, 'getItem');
  queue.appendFix(buildFix(0));
  return JSON.stringify([setItem.mock.calls, getItem.mock.results]).length;
}

it('drops the oldest fixes beyond 5,000 and counts them', () => {
  const { queue } = createQueueWithFixes(5_002);

  expect(queue.countFixes()).toBe(5_000);
  expect(queue.countDroppedFixes()).toBe(2);
  expect(peekTimes(queue, 2)).toEqual([2, 3]);
});

it('reads and writes about as much to append at 5,000 fixes as at 5', () => {
  expect(countCharactersOfAppend(5_000)).toBeLessThan(
    1.1 * countCharactersOfAppend(5),
  );
});

it('ends a batch at the first fix of the next shift', () => {
  const { queue } = createQueueWithFixes(2);
  queue.appendFix(buildFix(2, 'shift-2'));

  expect(peekTimes(queue, 10)).toEqual([0, 1]);
});

it('keeps unsent fixes when it overflows during an upload', () => {
  const { queue } = createQueueWithFixes(5_000);
  const batch = queue.peekBatch('shift-1', 2);

  queue.appendFix(buildFix(5_000));
  queue.removeFixesBefore(batch.endIndex);

  expect(peekTimes(queue, 1)).toEqual([2]);
});

it('leaves no uploaded fix in storage', () => {
  const { storage, queue } = createQueueWithFixes(3);

  queue.removeFixesBefore(queue.peekBatch('shift-1', 10).endIndex);

  expect(Object.keys(storage.getValues())).toEqual(['fixes']);
});

it('continues after a process that ended during a removal', () => {
  const { storage, queue } = createQueueWithFixes(3);
  storage.removeItem('fixes:0');

  expect(peekTimes(queue, 10)).toEqual([1, 2]);
});
