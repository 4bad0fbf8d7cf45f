import type { Device } from '@petcare/domain/inbox/device';
import type { Headline } from '@petcare/domain/inbox/message';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import { callApi } from './http-client';

type MessageHandler = (message: Headline) => void;

/** All that the app needs of a push vendor. */
export interface PushGateway {
  register: (token: string) => Promise<void>;
  unregister: () => Promise<void>;
  /** Returns the way to stop listening. */
  onMessage: (handler: MessageHandler) => () => void;
}

interface LocalPushGateway extends PushGateway {
  /** Delivers messages as a vendor would: only to a registered device. */
  replay: (messages: Headline[]) => Promise<void>;
}

const TOKEN_KEY = 'push-token';

const handlers = new Set<MessageHandler>();

// The API keeps tokens for phones only.
const platform = Platform.select<Device['platform']>({ ios: 'ios', android: 'android' });

/** Needs no vendor, and so cannot reach a closed app. */
export const localPushGateway: LocalPushGateway = {
  async register(token) {
    await AsyncStorage.setItem(TOKEN_KEY, token);
    if (platform)
      await callApi('/v1/me/device', { method: 'PUT', body: { token, platform } satisfies Device });
  },

  async unregister() {
    if (!(await AsyncStorage.getItem(TOKEN_KEY))) return;
    // The token stays until the API has dropped it, so that a failed call is made again later.
    if (platform) await callApi('/v1/me/device', { method: 'DELETE' });
    await AsyncStorage.removeItem(TOKEN_KEY);
  },

  onMessage(handler) {
    handlers.add(handler);
    return () => handlers.delete(handler);
  },

  async replay(messages) {
    if (!(await AsyncStorage.getItem(TOKEN_KEY))) return;
    for (const message of messages) handlers.forEach((handler) => handler(message));
  },
};
