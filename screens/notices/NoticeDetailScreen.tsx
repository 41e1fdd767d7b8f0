import type { ReactElement } from 'react';

import Button from '@/components/Button';
import EmptyState from '@/components/EmptyState';
import QueryView from '@/components/QueryView';
import Screen from '@/components/Screen';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useTranslation } from '@/hooks/useTranslation';
import type { RootScreenProps } from '@/navigation/routes';
import { isRefusedFor } from '@/utils/isRefusedFor';

import NoticeArticle from './NoticeArticle';
import NoticeSkeleton from './NoticeSkeleton';
import { useUnreadCountSync } from './useUnreadCountSync';

export default function NoticeDetailScreen({
  navigation,
  route,
}: RootScreenProps<'NoticeDetail'>): ReactElement {
  const { t } = useTranslation();
  const query = useApiQuery('openNotice', { noticeId: route.params.noticeId });
  useUnreadCountSync(query.data?.unreadNoticeCount, query.dataUpdatedAt);

  // A link can carry a malformed id, which no retry would fix.
  if (isRefusedFor(query.error, 'notice_not_found') || isRefusedFor(query.error, 'invalid_input')) {
    return (
      <Screen title={t('notices.title')}>
        <EmptyState title={t('notices.notFound.title')} message={t('notices.notFound.message')}>
          <Button
            label={t('notices.seeAll')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Notices' })}
          />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen title={t('notices.title')} onRefresh={query.refetch}>
      <QueryView query={query} skeleton={<NoticeSkeleton />}>
        {({ notice }) => <NoticeArticle notice={notice} />}
      </QueryView>
    </Screen>
  );
}
