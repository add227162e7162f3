/**
 * Android's notification channels; on iOS these calls do nothing. Android cannot delete a push
 * token offline, so each session has a channel that signing out blocks. An app cannot unblock a
 * channel, which is why the next session needs another.
 */
import { t } from '@lingui/core/macro';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import {
  AndroidImportance,
  deleteNotificationChannelAsync,
  getNotificationChannelsAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';

const SESSION_CHANNEL_PREFIX = 'session-';
const DIGEST_LENGTH = 16;

/** Equals `compute_push_channel_id` on the server. */
async function computeChannelId(sessionToken: string): Promise<string> {
  const digest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, sessionToken);
  return SESSION_CHANNEL_PREFIX + digest.slice(0, DIGEST_LENGTH);
}

async function listSessionChannelIds(): Promise<string[]> {
  const channels = await getNotificationChannelsAsync();
  return channels.map(({ id }) => id).filter((id) => id.startsWith(SESSION_CHANNEL_PREFIX));
}

/** Android prompts only once a channel exists. This one also shows a push that names none. */
export async function createDefaultChannel(): Promise<void> {
  await setNotificationChannelAsync('default', {
    name: t`General`,
    importance: AndroidImportance.HIGH,
  });
}

/** Creates the session's channel, and deletes those of earlier sessions. */
export async function openSessionChannel(sessionToken: string): Promise<void> {
  const channelId = await computeChannelId(sessionToken);
  await setNotificationChannelAsync(channelId, {
    name: t`Alerts`,
    importance: AndroidImportance.HIGH,
  });
  const earlierIds = (await listSessionChannelIds()).filter((id) => id !== channelId);
  await Promise.all(earlierIds.map((id) => deleteNotificationChannelAsync(id)));
}

/** Blocks rather than deletes: a push for a missing channel is shown on the default one. */
export async function blockSessionChannels(): Promise<void> {
  const settings = { name: t`Alerts`, importance: AndroidImportance.NONE };
  const channelIds = await listSessionChannelIds();
  await Promise.all(channelIds.map((id) => setNotificationChannelAsync(id, settings)));
}
