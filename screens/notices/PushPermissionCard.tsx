import type { ReactElement } from 'react';
import { Linking, StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import ArtworkTile from '@/components/ArtworkTile';
import Button from '@/components/Button';
import Card from '@/components/Card';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useTranslation } from '@/hooks/useTranslation';
import { spacing } from '@/theme';

import { usePushPermission } from './usePushPermission';

/** Explains the system's prompt before it appears, or leads to Settings once it no longer can. */
export default function PushPermissionCard(): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { permission, requestPermission } = usePushPermission();
  const isBlocked = permission === 'blocked';
  const scope = isBlocked ? 'push.blocked' : 'push.request';

  return (
    <Card style={styles.card}>
      <View style={styles.intro}>
        {!isLargeText && <ArtworkTile name="phone" />}
        <View style={styles.texts}>
          <AppText role="heading" variant="heading">
            {t(`${scope}.title`)}
          </AppText>
          <AppText variant="secondary" color="textSecondary">
            {t(`${scope}.message`)}
          </AppText>
        </View>
      </View>
      <Button
        label={t(isBlocked ? 'common.openSettings' : 'push.request.action')}
        icon={isBlocked ? 'settings-outline' : 'notifications-outline'}
        size="small"
        onPress={isBlocked ? () => void Linking.openSettings() : requestPermission}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  intro: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
});
