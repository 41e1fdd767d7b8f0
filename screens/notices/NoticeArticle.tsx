import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import ArtworkTile from '@/components/ArtworkTile';
import Card from '@/components/Card';
import Divider from '@/components/Divider';
import ListRow from '@/components/ListRow';
import ListSection from '@/components/ListSection';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useTranslation } from '@/hooks/useTranslation';
import { spacing } from '@/theme';
import { formatDate } from '@/utils/formatDate';
import type { Notice } from '@contract/notices';

import EventFacts from './EventFacts';
import NoticeImage from './NoticeImage';
import SenderTag from './SenderTag';

type NoticeArticleProps = { notice: Notice };

export default function NoticeArticle({ notice }: NoticeArticleProps): ReactElement {
  const { t, locale } = useTranslation();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const { event, imageUrl, shopId, shopName } = notice;

  return (
    <>
      <Card style={styles.card}>
        <View style={styles.byline}>
          <SenderTag senderType={notice.senderType} />
          <AppText variant="secondary" color="textSecondary">
            {formatDate(notice.publishedAt, 'dateWithWeekday', locale)}
          </AppText>
        </View>
        <AppText role="heading" variant="title" selectable>
          {notice.title}
        </AppText>
        {imageUrl ? <NoticeImage key={imageUrl} url={imageUrl} /> : <Divider />}
        {event && <EventFacts event={event} />}
        <AppText selectable style={styles.body}>
          {notice.body}
        </AppText>
      </Card>
      {event && (
        <ListSection>
          <ListRow
            icon={isLargeText ? undefined : <ArtworkTile name="coin" size={44} />}
            title={t('notices.event.showMemberCard')}
            subtitle={t('notices.event.howToEarn')}
            onPress={() => navigation.navigate('MemberCard')}
          />
        </ListSection>
      )}
      {shopId !== null && shopName !== null && (
        <ListSection>
          <ListRow
            icon={isLargeText ? undefined : <ArtworkTile name="shop" size={44} />}
            title={shopName}
            subtitle={t('notices.openShop')}
            onPress={() => navigation.navigate('ShopDetail', { shopId }, { pop: true })}
          />
        </ListSection>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingBottom: spacing.lg },
  byline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  body: { fontSize: 17, lineHeight: 29 },
});
