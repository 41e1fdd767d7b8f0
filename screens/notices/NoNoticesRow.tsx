import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import ArtworkTile from '@/components/ArtworkTile';
import Divider from '@/components/Divider';
import { useTranslation } from '@/hooks/useTranslation';
import { spacing } from '@/theme';

export default function NoNoticesRow(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Divider />
      <View style={styles.row}>
        <ArtworkTile name="bell" size={40} />
        <AppText color="textSecondary" style={styles.text}>
          {t('notices.empty.title')}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 10 },
  text: { flex: 1 },
});
