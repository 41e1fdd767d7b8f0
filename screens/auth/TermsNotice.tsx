import type { ReactElement } from 'react';
import { View } from 'react-native';

import AppText from '@/components/AppText';
import Button from '@/components/Button';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useOpenUrl } from '@/hooks/useOpenUrl';
import { useTranslation } from '@/hooks/useTranslation';

/** Renders nothing in a town that has not set the address of its terms. */
export default function TermsNotice(): ReactElement | null {
  const { t } = useTranslation();
  const termsUrl = useApiQuery('getTown', {}).data?.town.termsUrl;
  const openUrl = useOpenUrl();
  if (!termsUrl) return null;

  return (
    <View>
      <AppText variant="secondary" color="textSecondary" align="center">
        {t('auth.signUp.termsNotice')}
      </AppText>
      <Button
        label={t('auth.signUp.readTerms')}
        icon="open-outline"
        variant="text"
        size="small"
        onPress={() => openUrl(termsUrl)}
      />
    </View>
  );
}
