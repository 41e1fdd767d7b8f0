import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import Button from '@/components/Button';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useTranslation } from '@/hooks/useTranslation';

import NoNoticesRow from './NoNoticesRow';
import NoticeRow from './NoticeRow';
import NoticesSection from './NoticesSection';

export default function HomeNoticesCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const notices = useApiQuery('getHome', {}, { refetchOnMount: false }).data?.notices ?? [];

  const seeAllButton = notices.length > 0 && (
    <Button
      label={t('common.seeAll')}
      accessibilityLabel={t('notices.seeAll')}
      variant="text"
      size="small"
      style={styles.seeAllButton}
      onPress={() => navigation.navigate('Tabs', { screen: 'Notices' })}
    />
  );

  return (
    <NoticesSection title={t('notices.title')} action={seeAllButton}>
      {notices.length === 0 && <NoNoticesRow />}
      {notices.map((notice) => (
        <NoticeRow key={notice.id} notice={notice} />
      ))}
    </NoticesSection>
  );
}

const styles = StyleSheet.create({
  seeAllButton: { paddingHorizontal: 0 },
});
