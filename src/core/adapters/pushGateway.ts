import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  type NotificationChannel,
  type NotificationTriggerInput,
} from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type { AlertPayload, PermissionStatus, PushGateway } from '@/core/services/types';

const CHANNEL_ID = 'strike-alerts';
const PERMISSION_REQUESTED_KEY = 'paletta.notificationPermissionRequested';

/** iOS rounds a date trigger down to the second and throws unless that is in the future. */
const MIN_TRIGGER_DELAY_MS = 2000;

/** Returns null on iOS. An existing channel keeps the importance that the user gave it. */
async function ensureChannel(): Promise<NotificationChannel | null> {
  if (Platform.OS !== 'android') return null;
  return setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Strike alerts',
    importance: AndroidImportance.HIGH,
    showBadge: true,
  });
}

async function getPermission(): Promise<PermissionStatus> {
  const { status, canAskAgain } = await getPermissionsAsync();
  if (status === 'granted') {
    const channel = await ensureChannel();
    return channel?.importance === AndroidImportance.NONE ? 'denied' : 'granted';
  }
  if (status === 'undetermined') return 'undetermined';
  // Android 13 and later give the same response before the first prompt as after one refusal.
  const wasRequested = (await AsyncStorage.getItem(PERMISSION_REQUESTED_KEY)) !== null;
  return canAskAgain && !wasRequested ? 'undetermined' : 'denied';
}

async function register(): Promise<PermissionStatus> {
  if ((await getPermission()) === 'undetermined') {
    await ensureChannel();
    await AsyncStorage.setItem(PERMISSION_REQUESTED_KEY, 'true');
    await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  }
  return getPermission();
}

function onMessage(listener: (payload: AlertPayload) => void): () => void {
  // The native module stores a tap before it emits the event, and a launch can produce both.
  // Reading and clearing the stored tap reports it exactly once.
  function consumeLastResponse(): void {
    const response = getLastNotificationResponse();
    if (!response) return;
    clearLastNotificationResponse();
    const { identifier, content } = response.notification.request;
    const path = content.data?.path;
    listener({
      id: identifier,
      title: content.title ?? '',
      body: content.body ?? '',
      path: typeof path === 'string' ? path : '/',
    });
  }

  const subscription = addNotificationResponseReceivedListener(consumeLastResponse);
  consumeLastResponse();
  return () => subscription.remove();
}

function createTrigger(localAt: number | null): NotificationTriggerInput {
  const isDue = localAt === null || localAt < Date.now() + MIN_TRIGGER_DELAY_MS;
  if (isDue) return { channelId: CHANNEL_ID };
  const type = SchedulableTriggerInputTypes.DATE;
  return { type, date: localAt, channelId: CHANNEL_ID };
}

async function schedule(localAt: number | null, payload: AlertPayload): Promise<void> {
  const { id, title, body, path } = payload;
  await ensureChannel();
  await scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data: { path }, sound: true },
    trigger: createTrigger(localAt),
  });
}

async function getScheduledIds(): Promise<string[]> {
  const requests = await getAllScheduledNotificationsAsync();
  return requests.map((request) => request.identifier);
}

export function createPushGateway(): PushGateway {
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    register,
    getPermission,
    openSystemSettings: () => Linking.openSettings(),
    onMessage,
    schedule,
    getScheduledIds,
    cancel: (id) => cancelScheduledNotificationAsync(id),
  };
}
