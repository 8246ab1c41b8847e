import { callOperation } from './call-operation.ts';
import { isDestructive } from './company-fixture.ts';
import { OPERATIONS } from './operations.ts';
import { buildSampleInputs } from './sample-inputs.ts';

/** Sends every sample of every operation to one company, the destructive ones last. */
export async function callAllOperations(fixture, excludedNames = []) {
  const operations = [
    ...OPERATIONS.filter(operation => !isDestructive(operation)),
    ...OPERATIONS.filter(isDestructive),
  ].filter(({ name }) => !excludedNames.includes(name));
  for (const operation of operations) {
    for (const input of buildSampleInputs(operation, fixture)) {
      await callOperation(
        fixture.clients[operation.roles[0]],
        operation,
        input,
      );
    }
  }
}
