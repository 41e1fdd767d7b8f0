import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import Button from '@/components/Button';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useOpenUrl } from '@/hooks/useOpenUrl';
import { useTranslation } from '@/hooks/useTranslation';
import { spacing } from '@/theme';
import { normalizeDigits } from '@contract/textInput';

export default function TownContactButtons(): ReactElement | null {
  const { t } = useTranslation();
  const town = useApiQuery('getTown', {}).data?.town;
  const openUrl = useOpenUrl();
  if (!town) return null;

  return (
    <View style={styles.contact}>
      {town.contactName !== '' && <AppText variant="bodyBold">{town.contactName}</AppText>}
      {town.contactHours !== '' && <AppText variant="secondary">{town.contactHours}</AppText>}
      {town.contactPhone !== '' && (
        <Button
          label={town.contactPhone}
          icon="call-outline"
          variant="outline"
          size="small"
          onPress={() => openUrl(`tel:${normalizeDigits(town.contactPhone)}`)}
        />
      )}
      {town.contactEmail !== '' && (
        <Button
          label={t('menu.contact.sendEmail')}
          icon="mail-outline"
          variant="outline"
          size="small"
          onPress={() => openUrl(`mailto:${town.contactEmail}`)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  contact: { gap: spacing.sm },
});
