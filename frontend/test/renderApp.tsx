import path from 'node:path';

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { ReactNode } from 'react';

import { AppProviders } from '@/components/features/app-shell/AppProviders';

import { createTestStore, type TestStoreOptions } from './createTestStore';

export function advanceTime(durationMs = 100) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the real routes at `url`, over a fake server and fake adapters. */
export async function renderApp(url: string, options: TestStoreOptions = {}) {
  const { store, server, adapters } = await createTestStore(options);
  const now = Date.now();
  const { getPathname, unmount } = renderRouter(path.resolve(__dirname, '../app'), {
    initialUrl: url,
    wrapper: function Wrapper({ children }) {
      // renderRouter installs new fake timers, which start at the real time.
      jest.setSystemTime(now);
      return (
        <AppProviders store={store} adapters={adapters}>
          {children}
        </AppProviders>
      );
    },
  });
  // A layout loads its data before its screen mounts and loads more.
  await advanceTime();
  await advanceTime();
  return { store, server, adapters, getPathname, unmount };
}

/** Renders one element with the app's providers and no router. */
export async function renderWithProviders(element: ReactNode, options: TestStoreOptions = {}) {
  const { store, adapters } = await createTestStore(options);
  render(
    <AppProviders store={store} adapters={adapters}>
      {element}
    </AppProviders>,
  );
  await advanceTime();
}

export async function pressButton(name: string | RegExp) {
  fireEvent.press((await screen.findAllByRole('button', { name })).at(-1)!);
  await advanceTime();
}

export async function enterText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime();
}

export async function pressControl(role: 'checkbox' | 'radio' | 'tab', name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
  await advanceTime();
}

export async function submitNewPassword() {
  await enterText('New password', 'a long password');
  await pressButton('Save password');
}
