import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import Button from '@/components/Button';
import Skeleton from '@/components/Skeleton';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { usePagedApiQuery } from '@/hooks/usePagedApiQuery';
import { useTranslation } from '@/hooks/useTranslation';
import { spacing } from '@/theme';

import NoNoticesRow from './NoNoticesRow';
import NoticeRow from './NoticeRow';
import NoticesSection from './NoticesSection';

const COLLAPSED_NOTICE_COUNT = 3;

type ShopNoticesCardProps = { shopId: string };

export default function ShopNoticesCard({ shopId }: ShopNoticesCardProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const query = usePagedApiQuery('listNotices', { shopId });
  const [isExpanded, setIsExpanded] = useState(false);
  useAnnouncement(query.error ? getErrorMessage(query.error) : undefined);

  const notices = query.data?.pages.flatMap((page) => page.notices) ?? [];
  const visibleNotices = isExpanded ? notices : notices.slice(0, COLLAPSED_NOTICE_COUNT);
  const hasMore = visibleNotices.length < notices.length || query.hasNextPage;

  const handleShowMore = () => (isExpanded ? void query.fetchNextPage() : setIsExpanded(true));

  return (
    <NoticesSection title={t('notices.shopTitle')}>
      {query.isPending && (
        <View accessible aria-busy aria-label={t('common.loading')} style={styles.state}>
          <Skeleton height={18} width="80%" />
          <Skeleton height={18} width="55%" />
        </View>
      )}
      {query.isSuccess && notices.length === 0 && <NoNoticesRow />}
      {visibleNotices.map((notice) => (
        <NoticeRow key={notice.id} notice={notice} isSenderHidden />
      ))}
      {query.isError && (
        <View style={styles.state}>
          <View>
            <AppText variant="bodyBold">{t('common.loadFailed')}</AppText>
            <AppText color="textSecondary">{getErrorMessage(query.error)}</AppText>
          </View>
          <Button
            label={t('common.retry')}
            icon="refresh"
            variant="outline"
            size="small"
            isBusy={query.isFetching}
            onPress={query.refetch}
          />
        </View>
      )}
      {query.isSuccess && hasMore && (
        <Button
          label={t('common.loadMore')}
          variant="text"
          size="small"
          isBusy={query.isFetchingNextPage}
          onPress={handleShowMore}
        />
      )}
    </NoticesSection>
  );
}

const styles = StyleSheet.create({
  state: { gap: spacing.md, paddingBottom: spacing.md },
});
