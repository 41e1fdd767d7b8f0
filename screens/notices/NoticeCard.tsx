import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import ArtworkTile from '@/components/ArtworkTile';
import Card from '@/components/Card';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useTranslation } from '@/hooks/useTranslation';
import { spacing } from '@/theme';
import { formatDate } from '@/utils/formatDate';
import type { NoticeSummary } from '@contract/notices';

import SenderTag from './SenderTag';
import UnreadDot from './UnreadDot';
import { useNoticeButtonProps } from './useNoticeButtonProps';

type NoticeCardProps = { notice: NoticeSummary };

export default function NoticeCard({ notice }: NoticeCardProps): ReactElement {
  const { locale } = useTranslation();
  const isLargeText = useIsLargeText();
  const buttonProps = useNoticeButtonProps(notice);

  return (
    <Card {...buttonProps} style={styles.card}>
      {!isLargeText && <ArtworkTile name={notice.senderType === 'town' ? 'bell' : 'shop'} />}
      <View style={styles.texts}>
        <View style={styles.byline}>
          <SenderTag senderType={notice.senderType} />
          <AppText variant="secondary" color="textSecondary" isTabular>
            {formatDate(notice.publishedAt, 'date', locale)}
          </AppText>
        </View>
        <AppText testID="notice-title" variant={notice.isRead ? 'body' : 'bodyBold'}>
          {notice.title}
        </AppText>
        {notice.shopName !== null && (
          <AppText variant="secondary" color="textSecondary" numberOfLines={2}>
            {notice.shopName}
          </AppText>
        )}
      </View>
      <UnreadDot isRead={notice.isRead} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xs },
  byline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
