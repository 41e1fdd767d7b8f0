import { FieldPath } from 'firebase-admin/firestore';

import { firestore } from '../database/firestore';
import { readQuery } from '../database/readDocuments';
import type { PushGateway } from '../gateways/gateways';
import { devices, removeInvalidDevices, type Device } from './devices';
import { DEFAULT_NOTIFICATION_SETTINGS, notificationSettings } from './notificationSettings';
import type { PushContent } from './outbox';

export const DEVICE_PAGE_SIZE = 500;

function readDevicePage({ memberId }: PushContent, cursor: string | null): Promise<Device[]> {
  if (memberId) return readQuery(devices.where(FieldPath.documentId(), '==', memberId));
  const query = devices.orderBy(FieldPath.documentId()).limit(DEVICE_PAGE_SIZE);
  return readQuery(cursor ? query.startAfter(cursor) : query);
}

async function filterSubscribed(page: Device[], { category }: PushContent): Promise<Device[]> {
  if (page.length === 0) return [];
  const refs = page.map(({ memberId }) => notificationSettings.doc(memberId));
  const snapshots = await firestore.getAll(...refs);
  return page.filter(
    (_device, index) => (snapshots[index]?.data() ?? DEFAULT_NOTIFICATION_SETTINGS)[category],
  );
}

/** Sends `content` to the page of devices after `cursor`. Returns the next cursor, or null at the end. */
export async function sendPage(
  gateway: PushGateway,
  content: PushContent,
  cursor: string | null,
): Promise<string | null> {
  const page = await readDevicePage(content, cursor);
  const recipients = await filterSubscribed(page, content);
  if (recipients.length > 0) {
    const { invalidTokens } = await gateway.send(
      recipients.map(({ pushToken, platform, locale }) => ({
        pushToken,
        platform,
        title: content.title[locale],
        body: content.body[locale],
        link: content.link,
      })),
    );
    await removeInvalidDevices(
      recipients.filter(({ pushToken }) => invalidTokens.includes(pushToken)),
    );
  }
  const lastDevice = page.at(-1);
  return lastDevice && page.length === DEVICE_PAGE_SIZE ? lastDevice.memberId : null;
}
