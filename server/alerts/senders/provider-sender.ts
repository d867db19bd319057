import type { DevicePlatform } from '@egx/rules/alerts';
import type { PushMessage, PushOutcome, PushSender } from '../../model/push-sender';
import { collectSettings, type Environment } from '../../platform/environment';
import { createApnsProvider } from './apns';
import { createFcmProvider } from './fcm';
import type { PushProvider } from './provider';
import { parseApnsConfig, parseFcmConfig } from './settings';

/** Returns a sender that uses FCM for Android and APNs for iOS, or undefined when neither is configured. */
export function createProviderSender(environment: Environment): PushSender | undefined {
  const { fcmConfig, apnsConfig } = collectSettings({
    fcmConfig: () => parseFcmConfig(environment),
    apnsConfig: () => parseApnsConfig(environment),
  });
  if (!fcmConfig && !apnsConfig) return undefined;
  const providers: Record<DevicePlatform, PushProvider | null> = {
    android: fcmConfig && createFcmProvider(fcmConfig),
    ios: apnsConfig && createApnsProvider(apnsConfig),
  };

  async function sendMessage(message: PushMessage): Promise<PushOutcome> {
    const provider = providers[message.platform];
    if (!provider) return { status: 'rejected', reason: `No provider is configured for ${message.platform}` };
    try {
      return await provider.sendMessage(message);
    } catch (error) {
      return { status: 'retryable', reason: `${message.platform}: ${String(error)}` };
    }
  }

  return {
    sendBatch: (messages) => Promise.all(messages.map(sendMessage)),
    close() {
      for (const provider of Object.values(providers)) provider?.close();
      return Promise.resolve();
    },
  };
}
