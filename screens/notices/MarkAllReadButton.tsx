import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import Button from '@/components/Button';
import IconButton from '@/components/IconButton';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import { radii } from '@/theme';
import { showToast } from '@/utils/toast';

export default function MarkAllReadButton(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const getErrorMessage = useErrorMessage();
  const markAllRead = useApiMutation('markAllNoticesRead', {
    invalidates: ['listNotices'],
    onSuccess: () => showToast('success', t('notices.markedAllRead')),
    onError: (error) => showToast('error', getErrorMessage(error)),
  });

  const label = t('notices.markAllRead');
  const style = [styles.button, { backgroundColor: colors.card }];
  const handlePress = () => markAllRead.mutate({});

  if (isLargeText) {
    return (
      <IconButton
        icon="checkmark-done"
        accessibilityLabel={label}
        color="primary"
        style={style}
        onPress={handlePress}
      />
    );
  }
  return (
    <Button
      label={label}
      icon="checkmark-done"
      variant="text"
      size="small"
      isBusy={markAllRead.isPending}
      style={style}
      onPress={handlePress}
    />
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radii.round },
});
