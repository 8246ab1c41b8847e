import { screen, waitFor } from '@testing-library/react-native';
import { StandInError } from '../../dev/api-stand-in/handler';
import { openConversation, startChatBackend } from '../support/chat-backend';
import { fillField, pressButton, pressControl } from '../support/user-actions';

async function renderComposer() {
  const backend = await startChatBackend();
  backend.conversation.addMessage(backend.manager, 'Where are you?');
  const phone = await backend.renderPhone(backend.employee);
  await openConversation(backend.manager);
  return { ...backend, phone };
}

async function sendText(text) {
  await fillField('Message', text);
  await pressButton('Send');
}

const getField = () => screen.getByLabelText('Message');

describe('the composer', () => {
  it('sends the trimmed text and clears the field', async () => {
    const { manager, socketServer } = await renderComposer();

    await sendText(' On my way. ');

    await screen.findByLabelText('Sent');
    expect(socketServer.getReceivedPayloads('message:send')).toMatchObject([
      { recipientId: manager.id, text: 'On my way.' },
    ]);
    expect(getField()).toHaveDisplayValue('');
  });

  it('explains that a blank message cannot be sent', async () => {
    await renderComposer();

    await sendText('  ');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'Write a message first.',
    );
  });

  it('keeps an over-long message and says by how much it is too long', async () => {
    await renderComposer();
    const text = 'x'.repeat(2_003);

    await sendText(text);

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'Too long by 3 characters.',
    );
    expect(getField()).toHaveDisplayValue(text);
  });

  it('shows a counter near the limit', async () => {
    await renderComposer();

    await fillField('Message', 'x'.repeat(1_850));

    expect(await screen.findByText('1,850 / 2,000')).toBeOnTheScreen();
  });

  it('is disabled until the socket reconnects', async () => {
    const { api } = await renderComposer();

    api.setReachable(false);
    await screen.findByText('Messages unavailable, retrying');
    expect(getField()).toBeDisabled();

    api.setReachable(true);
    await waitFor(() => expect(getField()).toBeEnabled());
  });

  it('keeps its draft across a restart', async () => {
    const { manager, phone } = await renderComposer();
    await fillField('Message', 'Almost there');

    await (await phone.restart()).render();
    await openConversation(manager);

    expect(await screen.findByLabelText('Message')).toHaveDisplayValue(
      'Almost there',
    );
  });

  it('resends an unacknowledged message with the same id', async () => {
    const { api, socketServer } = await renderComposer();
    socketServer.handlers['message:send'] = jest
      .fn(socketServer.handlers['message:send'])
      .mockImplementationOnce(() => {
        api.setReachable(false);
        api.setReachable(true);
      });

    await sendText('On my way.');

    await screen.findByLabelText('Sent');
    const [firstAttempt, secondAttempt] =
      socketServer.getReceivedPayloads('message:send');
    expect(secondAttempt).toEqual(firstAttempt);
  });

  it('keeps a refused message on screen with the reason', async () => {
    const { socketServer } = await renderComposer();
    socketServer.handlers['message:send'] = () => {
      throw new StandInError(409, 'recipientDeactivated');
    };

    await sendText('On my way.');

    await screen.findByText('Not sent · This account is deactivated.');
    expect(screen.getByText('On my way.')).toBeOnTheScreen();
  });
});

describe('a group message', () => {
  async function renderGroupMessage() {
    const backend = await startChatBackend();
    backend.api.handlers.sendGroupMessage = () => ({
      recipientCount: 1,
      skippedUnitIds: [],
    });
    await backend.renderPhone(backend.manager);
    await pressControl('tab', /Chats/);
    await pressButton('New message');
    await pressButton(/Group message/);
    await fillField('Message', 'The depot closes at 16:00.');
    return backend;
  }

  it('goes to the selected units', async () => {
    const { api, employee } = await renderGroupMessage();

    await pressControl('checkbox', /Jonas Weber/);
    await pressButton('Send to 1 person');

    await screen.findByText('Sent to 1 person');
    expect(api.getRequestInputs('sendGroupMessage')).toMatchObject([
      { unitIds: [employee.unitId], text: 'The depot closes at 16:00.' },
    ]);
  });

  it('needs a recipient', async () => {
    await renderGroupMessage();

    await pressButton('Send');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'Choose at least one person.',
    );
  });
});
