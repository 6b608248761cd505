import { screen, userEvent } from '@testing-library/react-native';
import { fillField, pressButton, renderApp } from './app.js';

export function renderConversation(client, conversationId, options) {
  return renderApp(client, { path: `conversation/${conversationId}`, ...options });
}

export async function sendThroughComposer(text, fieldLabel = 'Message general') {
  await fillField(fieldLabel, text);
  await pressButton('Send');
}

export async function openMessageActions(text) {
  await userEvent.longPress(await screen.findByRole('button', { name: text }));
}
