import { useNavigation } from '@react-navigation/native';

import { useTranslation } from '@/hooks/useTranslation';
import { formatDate } from '@/utils/formatDate';
import type { NoticeSummary } from '@contract/notices';

type NoticeButtonProps = { accessibilityLabel: string; onPress: () => void };

/** The props of a row or card that opens `notice`. */
export function useNoticeButtonProps(notice: NoticeSummary): NoticeButtonProps {
  const { t, locale } = useTranslation();
  const navigation = useNavigation();
  const labelParts = [
    ...(notice.isRead ? [] : [t('notices.unread')]),
    notice.title,
    notice.shopName ?? t('notices.senders.town'),
    formatDate(notice.publishedAt, 'date', locale),
  ];
  return {
    accessibilityLabel: labelParts.join(', '),
    onPress: () => navigation.navigate('NoticeDetail', { noticeId: notice.id }),
  };
}
