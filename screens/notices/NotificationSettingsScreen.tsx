import type { ReactElement } from 'react';

import ListSection from '@/components/ListSection';
import QueryView from '@/components/QueryView';
import Screen from '@/components/Screen';
import SkeletonList from '@/components/SkeletonList';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useTranslation } from '@/hooks/useTranslation';
import { pushCategorySchema } from '@contract/push';

import NotificationSwitch from './NotificationSwitch';
import PushPermissionCard from './PushPermissionCard';
import { usePushPermission } from './usePushPermission';

export default function NotificationSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { permission } = usePushPermission();
  const query = useApiQuery('getNotificationSettings', {});

  return (
    <Screen title={t('push.title')} onRefresh={query.refetch}>
      {permission && permission !== 'granted' && <PushPermissionCard />}
      <QueryView query={query} skeleton={<SkeletonList rowCount={3} />}>
        {({ settings }) => (
          <ListSection title={t('push.sectionTitle')} footnote={t('push.footnote')}>
            {pushCategorySchema.options.map((category) => (
              <NotificationSwitch
                key={category}
                category={category}
                isEnabled={settings[category]}
              />
            ))}
          </ListSection>
        )}
      </QueryView>
    </Screen>
  );
}
