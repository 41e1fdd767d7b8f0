import { Linking } from 'react-native';

import { showToast } from '@/utils/toast';

import { useTranslation } from './useTranslation';

/** Opens a web, `tel:` or `mailto:` URL in another app, and says so if the phone has none for it. */
export function useOpenUrl(): (url: string) => void {
  const { t } = useTranslation();
  return (url) => {
    Linking.openURL(url).catch(() => showToast('error', t('auth.errors.linkFailed')));
  };
}
