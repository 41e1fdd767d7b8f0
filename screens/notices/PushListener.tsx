import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useOpenLink } from '@/navigation/useOpenLink';
import { hideToast, showToast } from '@/utils/toast';
import type { CallableName } from '@contract/callables';
import type { PushMessage } from '@services/pushService';

import { useDeviceRegistration } from './useDeviceRegistration';

/** A message announces a notice or a change of balance. */
const OUTDATED_QUERIES: CallableName[] = ['getHome', 'listNotices', 'listHistory'];

/** Mounted while a member is signed in. */
export default function PushListener(): null {
  const { push } = useServices();
  const queryClient = useQueryClient();
  const openLink = useOpenLink();
  useDeviceRegistration();

  const handleMessage = useEffectEvent(({ title, body, link, wasTapped }: PushMessage) => {
    const handleOpen = link === null ? undefined : () => openLink(link);
    if (wasTapped) return handleOpen?.();

    showToast('info', `${title}\n${body}`.trim(), handleOpen);
    for (const name of OUTDATED_QUERIES) void queryClient.invalidateQueries({ queryKey: [name] });
  });

  useEffect(() => {
    const unsubscribe = push.onMessage((message) => handleMessage(message));
    return () => {
      unsubscribe();
      // A message on screen belongs to the member who is signing out.
      hideToast();
    };
  }, [push]);

  return null;
}
