import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import Button from '@/components/Button';
import Chip from '@/components/Chip';
import ChipRow from '@/components/ChipRow';
import EmptyState from '@/components/EmptyState';
import QueryList from '@/components/QueryList';
import Screen from '@/components/Screen';
import { usePagedApiQuery } from '@/hooks/usePagedApiQuery';
import { useTranslation } from '@/hooks/useTranslation';
import { senderTypeSchema, type SenderType } from '@contract/notices';

import MarkAllReadButton from './MarkAllReadButton';
import NoticeCard from './NoticeCard';
import PushPermissionCard from './PushPermissionCard';
import { usePushPermission } from './usePushPermission';
import { useUnreadCountSync } from './useUnreadCountSync';

export default function NoticesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { permission } = usePushPermission();
  const [senderType, setSenderType] = useState<SenderType>();
  const query = usePagedApiQuery('listNotices', { senderType });

  const notices = query.data?.pages.flatMap((page) => page.notices) ?? [];
  const unreadCount = query.data?.pages.at(-1)?.unreadNoticeCount;
  const hasUnread = Boolean(unreadCount) || notices.some((notice) => !notice.isRead);
  useUnreadCountSync(unreadCount, query.dataUpdatedAt);

  const handleShowAll = () => setSenderType(undefined);

  const emptyState = senderType ? (
    <EmptyState artwork="search" title={t(`notices.noMatch.${senderType}`)}>
      <Button label={t('notices.seeAll')} variant="outline" onPress={handleShowAll} />
    </EmptyState>
  ) : (
    <EmptyState
      artwork="bell"
      title={t('notices.empty.title')}
      message={t('notices.empty.message')}
    >
      <Button
        label={t('notices.empty.action')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Shops' })}
      />
    </EmptyState>
  );

  return (
    <Screen
      title={t('notices.title')}
      headerRight={hasUnread && <MarkAllReadButton />}
      isScrollable={false}
    >
      <ChipRow>
        <Chip label={t('common.all')} isSelected={!senderType} onPress={handleShowAll} />
        {senderTypeSchema.options.map((option) => (
          <Chip
            key={option}
            label={t(`notices.filters.${option}`)}
            isSelected={option === senderType}
            onPress={() => setSenderType(option)}
          />
        ))}
      </ChipRow>
      <QueryList
        isBelowChips
        // A new selection starts at the top of its list.
        key={senderType}
        testID="notice-list"
        query={query}
        items={notices}
        header={permission === 'undetermined' ? <PushPermissionCard /> : undefined}
        emptyState={emptyState}
        keyExtractor={(notice) => notice.id}
        renderItem={({ item }) => <NoticeCard notice={item} />}
      />
    </Screen>
  );
}
