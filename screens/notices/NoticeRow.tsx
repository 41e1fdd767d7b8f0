import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import Divider from '@/components/Divider';
import Icon from '@/components/Icon';
import SpringPressable from '@/components/SpringPressable';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useTranslation } from '@/hooks/useTranslation';
import { spacing } from '@/theme';
import { formatDate } from '@/utils/formatDate';
import type { NoticeSummary } from '@contract/notices';

import SenderTag from './SenderTag';
import UnreadDot from './UnreadDot';
import { useNoticeButtonProps } from './useNoticeButtonProps';

type NoticeRowProps = { notice: NoticeSummary; isSenderHidden?: boolean };

/** A compact notice inside another screen's card. With large text the title gets its own line. */
export default function NoticeRow({
  notice,
  isSenderHidden = false,
}: NoticeRowProps): ReactElement {
  const { locale } = useTranslation();
  const isLargeText = useIsLargeText();
  const { accessibilityLabel, onPress } = useNoticeButtonProps(notice);

  const title = (
    <AppText variant={notice.isRead ? 'body' : 'bodyBold'} numberOfLines={isLargeText ? 4 : 2}>
      {notice.title}
    </AppText>
  );

  return (
    <>
      <Divider />
      <SpringPressable isWide aria-label={accessibilityLabel} onPress={onPress} style={styles.row}>
        <View style={styles.line}>
          {!isSenderHidden && <SenderTag senderType={notice.senderType} />}
          {!isLargeText && <View style={styles.fill}>{title}</View>}
          <AppText
            variant="secondary"
            color="textSecondary"
            isTabular
            style={isLargeText && styles.fill}
          >
            {formatDate(notice.publishedAt, 'monthDay', locale)}
          </AppText>
          <UnreadDot isRead={notice.isRead} />
          {isSenderHidden && <Icon name="chevron-forward" color="textSecondary" />}
        </View>
        {isLargeText && title}
      </SpringPressable>
    </>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center', gap: spacing.xs, paddingVertical: 10 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
});
