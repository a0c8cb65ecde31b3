import { afterEach, beforeEach, expect, it } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { fakeServer, ok, profileOf, tokensOf } from '@/test/fakeServer';
import { MemoryChat } from '@/test/memoryChat';
import { deleteAccount } from '../deleteAccount';
import { restoreSession, signIn, signOut } from '../session';
import { store } from '../store';
import { draftChanged } from './chatDrafts';
import { followChat, sendMessage } from './followChat';

let socket: MemoryChat;
let stop: () => void;

const chat = () => store.getState().chat;
const send = (text: string, issueId = 'late') => store.dispatch(sendMessage({ id: `id of ${text}`, issueId, text }));
const texts = (messages: { text: string }[]) => messages.map(({ text }) => text);
const patiently = { timeout: 30_000 };

async function signInAs(personId: string) {
  fakeServer(() => ok(profileOf(personId)));
  await store.dispatch(signIn(tokensOf(personId)));
}

beforeEach(async () => {
  await AsyncStorage.clear();
  await signInAs('ana');
  socket = new MemoryChat();
  stop = store.dispatch(followChat(socket));
});
afterEach(() => stop());

it('keeps messages and the draft through a restart, and sends the messages in order on connecting', async () => {
  send('One');
  send('Two');
  store.dispatch(draftChanged({ issueId: 'late', text: 'Thr' }));
  await store.dispatch(restoreSession());
  expect(socket.stored).toEqual([]);

  socket.setConnected(true);
  await waitFor(() => expect(chat().unsent).toEqual([]), patiently);
  expect(texts(socket.stored)).toEqual(['One', 'Two']);
  expect(chat().heard).toEqual(socket.stored);
  expect(store.getState().chatDrafts).toEqual({ late: { text: 'Thr' } });
});

it('sends a message again under its id when the answer was lost', async () => {
  socket.setConnected(true);
  socket.dropsAfterStoring = true;
  send('Once');
  await waitFor(() => expect(store.getState().socket.isConnected).toBe(false), patiently);
  expect(chat().unsent).toHaveLength(1);

  socket.setConnected(true);
  await waitFor(() => expect(chat().unsent).toEqual([]), patiently);
  expect(texts(socket.stored)).toEqual(['Once']);
});

it('keeps a refused message with its reason, and sends those behind it', async () => {
  send('Too late');
  send('Elsewhere', 'other');
  socket.closeIssue('late');
  socket.setConnected(true);
  await waitFor(() => expect(texts(chat().heard)).toEqual(['Elsewhere']), patiently);
  expect(chat().unsent).toMatchObject([{ body: { text: 'Too late' }, problem: { code: 'issue-closed' } }]);
});

it("hides one person's messages from the next, and erases them with the account", async () => {
  send('Private');
  await store.dispatch(signOut());
  await signInAs('ben');
  expect(chat().unsent).toEqual([]);
  await signInAs('ana');
  expect(chat().unsent).toHaveLength(1);

  await store.dispatch(deleteAccount({ currentPassword: 'secret' }));
  expect(store.getState().session.profile).toBeNull();
  expect((await AsyncStorage.getAllKeys()).filter((key) => key.includes('ana'))).toEqual([]);
});
