import { screen, waitFor } from '@testing-library/react-native';
import { buildMessage } from '../../client-core/test/support/chat-factories';
import { openConversation, startChatBackend } from '../support/chat-backend';
import { pressButton, pressControl } from '../support/user-actions';

async function renderConversation() {
  const backend = await startChatBackend();
  backend.conversation.addMessage(backend.manager, 'Line 1');
  const phone = await backend.renderPhone(backend.employee);
  await openConversation(backend.manager);
  await screen.findByLabelText('Message');
  await screen.findByText('Line 1');
  return { ...backend, phone };
}

/** The list is inverted, so its first element is the newest message. */
const getLines = () =>
  screen
    .getAllByText(/^Line \d+$/)
    .flatMap(element => element.props.children)
    .reverse();

describe('an open conversation', () => {
  it('shows reordered and repeated events once each, in order', async () => {
    const { conversation, manager, socketServer } = await renderConversation();
    const second = conversation.addMessage(manager, 'Line 2');
    const third = conversation.addMessage(manager, 'Line 3');

    socketServer.replayEvents(third, second, second);

    await waitFor(() =>
      expect(getLines()).toEqual(['Line 1', 'Line 2', 'Line 3']),
    );
  });

  it('fetches a message whose event was lost', async () => {
    const { conversation, manager, socketServer } = await renderConversation();
    conversation.addMessage(manager, 'Line 2');

    socketServer.replayEvents(conversation.addMessage(manager, 'Line 3'));

    await waitFor(() =>
      expect(getLines()).toEqual(['Line 1', 'Line 2', 'Line 3']),
    );
  });

  it('catches up when the server reports lost events', async () => {
    const { conversation, manager, socketServer } = await renderConversation();
    conversation.addMessage(manager, 'Line 2');

    socketServer.replayEvents({
      name: 'cache:resync',
      payload: { isPurgeRequired: false },
    });

    await waitFor(() => expect(getLines()).toEqual(['Line 1', 'Line 2']));
  });

  it('catches up after a reconnect', async () => {
    const { api, conversation, manager } = await renderConversation();
    api.setReachable(false);
    conversation.addMessage(manager, 'Line 2');

    api.setReachable(true);

    expect(await screen.findByText('Line 2')).toBeOnTheScreen();
  });

  it('marks the shown messages as read', async () => {
    const { socketServer } = await renderConversation();

    await waitFor(() =>
      expect(socketServer.getReceivedPayloads('message:read')).toMatchObject([
        { sequence: 1 },
      ]),
    );
  });

  it('changes the mark of a sent message when the other member reads it', async () => {
    const { conversation, employee, manager, socketServer } =
      await renderConversation();
    socketServer.replayEvents(conversation.addMessage(employee, 'Will do.'));
    await screen.findByLabelText('Sent');

    socketServer.replayEvents(conversation.markRead(manager));

    expect(await screen.findByLabelText('Read')).toBeOnTheScreen();
  });

  it('is readable after an offline restart', async () => {
    const { manager, phone } = await renderConversation();
    phone.setOnline(false);

    await (await phone.restart()).render();
    await openConversation(manager);

    await screen.findByText('Messages unavailable, retrying');
    expect(getLines()).toEqual(['Line 1']);
  });
});

describe('the Chats tab', () => {
  it('counts unread messages in its badge and in the row', async () => {
    const { conversation, employee, manager, socketServer, renderPhone } =
      await startChatBackend();
    await renderPhone(employee);

    socketServer.replayEvents(
      conversation.addMessage(manager, 'Line 1'),
      conversation.addMessage(manager, 'Line 2'),
    );

    await pressControl('tab', /Chats.*2/);
    expect(await screen.findByLabelText('2 unread messages')).toBeOnTheScreen();
  });

  it('starts a conversation with a manager', async () => {
    const { employee, renderPhone } = await startChatBackend();
    await renderPhone(employee);

    await pressControl('tab', /Chats/);
    await pressButton('Write a message');
    await pressButton(/Marta Roth/);

    expect(
      await screen.findByPlaceholderText('Message Marta'),
    ).toBeOnTheScreen();
  });

  it('opens a 10,000-message conversation with one request', async () => {
    const { api, conversation, employee, manager, renderPhone } =
      await startChatBackend();
    for (let number = 1; number <= 10_000; number += 1) {
      conversation.messages.push(
        buildMessage({
          sequence: number,
          senderId: manager.id,
          text: `Line ${number}`,
        }),
      );
    }
    await renderPhone(employee);

    await openConversation(manager);

    await screen.findByText('Line 9999');
    expect(api.getRequestInputs('listMessages')).toHaveLength(1);
  });
});

describe('a screen reader', () => {
  const hasAccessibleAncestor = ({ parent }) =>
    parent !== null &&
    (parent.props.accessible === true || hasAccessibleAncestor(parent));

  it('gets a message and its time as one element', async () => {
    await renderConversation();

    expect(hasAccessibleAncestor(screen.getByText('Line 1'))).toBe(true);
  });

  it('can reach a link in a message', async () => {
    const { conversation, manager, socketServer } = await renderConversation();

    socketServer.replayEvents(
      conversation.addMessage(manager, 'Call +49 241 123456'),
    );

    expect(hasAccessibleAncestor(await screen.findByRole('link'))).toBe(false);
  });
});
