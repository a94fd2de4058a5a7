// Drives the whole app, with its router and stores, as a user would.

import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '@/App';
import type { SearchItem } from '@/types/api';

import { api, environment } from './environment';
import { buildSearch, PROMPT } from './factories';

jest.useFakeTimers();

/** Advances the timers, and settles the promises and renders that they cause. */
export async function advanceTime(durationMs = 50) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function launchApp(tabName?: 'Watchlist' | 'Account') {
  await render(<App environment={environment} />);
  await advanceTime();
  if (tabName) await openTab(tabName);
}

export async function openTab(name: 'Search' | 'Watchlist' | 'Account') {
  await fireEvent.press(screen.getByTestId(`tab-${name}`));
  await advanceTime();
}

export function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

export async function pressButton(name: string | RegExp) {
  await fireEvent.press(getButton(name));
  await advanceTime();
}

export async function typeText(label: string, text: string) {
  await fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

export async function submitPrompt(prompt = PROMPT) {
  await typeText('Describe the films you want', prompt);
  await fireEvent.press(screen.getAllByRole('button', { name: 'Search' })[0]);
  await advanceTime();
}

export async function launchWithResults(items: SearchItem[]) {
  api.routes['POST /search'].mockResolvedValueOnce(buildSearch({ items }));
  await launchApp();
  await submitPrompt();
}

export async function setOnline(isConnected: boolean) {
  const [listener] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;
  await act(() => listener({ isConnected, isInternetReachable: isConnected } as never));
  await advanceTime();
}
