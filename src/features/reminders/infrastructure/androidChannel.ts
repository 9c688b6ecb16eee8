import {
  AndroidImportance,
  AndroidNotificationVisibility,
  deleteNotificationChannelAsync,
  getNotificationChannelAsync,
  setNotificationChannelAsync,
  type NotificationChannel,
} from 'expo-notifications';

// The channel of release 1.0.0 does not vibrate, and an app cannot change a channel once it is made.
const FORMER = 'reminders';
const CURRENT = 'vibratingReminders';

const wasAdjusted = (channel: NotificationChannel): boolean =>
  channel.importance !== AndroidImportance.HIGH ||
  channel.sound !== 'default' ||
  channel.enableVibrate ||
  channel.bypassDnd ||
  channel.lockscreenVisibility >= AndroidNotificationVisibility.PRIVATE;

/**
 * The channel to ring on, as the person has set it. Someone who silenced the former one, gave it
 * another sound or let it through Do Not Disturb keeps it, since a new one would undo that.
 */
export async function reminderChannel(): Promise<NotificationChannel | null> {
  const current = await getNotificationChannelAsync(CURRENT);
  if (current) return current;
  const former = await getNotificationChannelAsync(FORMER);
  if (former && wasAdjusted(former)) return former;
  return setNotificationChannelAsync(CURRENT, {
    name: 'Reminders',
    importance: AndroidImportance.HIGH,
    enableVibrate: true,
  });
}

/** Android also removes what the channel is showing, so call this only while nothing is. */
export async function dropFormerChannel(inUse: string): Promise<void> {
  if (inUse !== FORMER) await deleteNotificationChannelAsync(FORMER);
}
