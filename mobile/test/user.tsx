/** What a user does to the app. Importing this also gives every test a fresh install. */

import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { deleteItemAsync } from 'expo-secure-store';
import { Linking } from 'react-native';
import { App } from '../App';
import { queryClient } from '../src/services/queryClient';
import { restoreStores } from '../src/stores/storedState';

configure({ asyncUtilTimeout: 30_000 });

export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press((await screen.findAllByRole(role, { name }))[0]!);
}

export async function type(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function setConnected(isConnected: boolean) {
  const [listener] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;
  await act(async () => listener({ isConnected } as never));
}

export function launch(link: string | null = null) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(link);
  render(<App />);
}

beforeEach(async () => {
  onlineManager.setOnline(true);
  await AsyncStorage.clear();
  await deleteItemAsync('token');
  await restoreStores();
});

afterEach(() => queryClient.clear());
