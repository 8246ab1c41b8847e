import { screen } from '@testing-library/react-native';
import { startChatBackend } from '../support/chat-backend';
import { pressButton, pressControl } from '../support/user-actions';

/** Returns the input of the request that creates the copy. */
async function sendTaskCopy(originalFields) {
  const { api, addTask, manager, renderPhone } = await startChatBackend();
  addTask(originalFields);
  await renderPhone(manager);
  await pressControl('tab', /Tasks/);
  await pressButton(/Replace boiler valve/);
  await pressButton('Copy to a new task');
  await pressButton(/Choose (a person|someone else)/);
  await pressControl('radio', /Jonas Weber/);
  await pressButton('Send task');
  await screen.findByText('Task sent to Jonas Weber');
  return api.getRequestInputs('createTask')[0];
}

describe('a copy of a task', () => {
  it('has the note, target and due time of the original', async () => {
    const fields = {
      note: 'Key at the neighbour',
      targetAddress: 'Markt 5, Aachen',
      targetLat: 50.776,
      targetLon: 6.084,
      dueAt: '2099-01-12T11:00:00.000Z',
    };

    expect(await sendTaskCopy(fields)).toMatchObject(fields);
  });

  it('omits a due time that has passed', async () => {
    const input = await sendTaskCopy({ dueAt: '2020-01-12T11:00:00.000Z' });

    expect(input.dueAt).toBeNull();
  });
});
