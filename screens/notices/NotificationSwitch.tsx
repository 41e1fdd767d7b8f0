import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import type { ArtworkName } from '@/components/Artwork';
import ArtworkTile from '@/components/ArtworkTile';
import SwitchRow from '@/components/SwitchRow';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useTranslation } from '@/hooks/useTranslation';
import { showToast } from '@/utils/toast';
import type { CallableResponse } from '@contract/callables';
import type { PushCategory } from '@contract/push';

const CATEGORY_ARTWORK: Record<PushCategory, ArtworkName> = {
  town: 'bell',
  shops: 'shop',
  points: 'coin',
};

type NotificationSwitchProps = { category: PushCategory; isEnabled: boolean };

/** Moves at once, and moves back if the change cannot be saved. */
export default function NotificationSwitch({
  category,
  isEnabled,
}: NotificationSwitchProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const getErrorMessage = useErrorMessage();
  const queryClient = useQueryClient();
  const queryKey = ['getNotificationSettings', {}];
  const update = useApiMutation('updateNotificationSetting', {
    // Only this category is taken, because the responses of two switches can arrive in any order.
    onSuccess: ({ settings }) =>
      queryClient.setQueryData<CallableResponse<'getNotificationSettings'>>(
        queryKey,
        (cached) => cached && { settings: { ...cached.settings, [category]: settings[category] } },
      ),
    onError: (error) => {
      showToast('error', getErrorMessage(error));
      void queryClient.invalidateQueries({ queryKey });
    },
  });

  const handleChange = (isOn: boolean) => {
    if (!update.isPending) update.mutate({ category, isEnabled: isOn });
  };

  return (
    <SwitchRow
      icon={isLargeText ? undefined : <ArtworkTile name={CATEGORY_ARTWORK[category]} size={44} />}
      title={t(`push.categories.${category}.title`)}
      subtitle={t(`push.categories.${category}.description`)}
      isOn={update.isPending ? update.variables.isEnabled : isEnabled}
      onChange={handleChange}
    />
  );
}
