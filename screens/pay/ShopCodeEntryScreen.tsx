import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import Button from '@/components/Button';
import FormIntro from '@/components/FormIntro';
import FormTextField from '@/components/FormTextField';
import Screen from '@/components/Screen';
import { useTranslation } from '@/hooks/useTranslation';
import type { RootScreenProps } from '@/navigation/routes';
import { typography } from '@/theme';
import { createZodResolver } from '@/utils/createZodResolver';
import { paymentCallables, QR_TOKEN_LENGTH } from '@contract/payments';

export default function ShopCodeEntryScreen({
  navigation,
}: RootScreenProps<'ShopCodeEntry'>): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: createZodResolver(paymentCallables.getShopByQrToken.request),
    defaultValues: { qrToken: '' },
  });

  const handleNext = handleSubmit(({ qrToken }) => {
    navigation.navigate('PaymentAmount', { qrToken });
  });

  return (
    <Screen
      title={t('pay.code.title')}
      footer={<Button label={t('pay.code.submit')} onPress={handleNext} />}
    >
      {/* The field comes first, because the keyboard leaves room for little else on a small phone. */}
      <FormTextField
        control={control}
        name="qrToken"
        label={t('pay.code.label')}
        invalidMessage={t('pay.code.invalid', { length: QR_TOKEN_LENGTH })}
        placeholder="0000 0000 0000"
        icon="keypad-outline"
        inputMode="numeric"
        autoComplete="off"
        autoFocus
        maxFontSizeMultiplier={1.3}
        style={styles.input}
        onSubmitEditing={() => handleNext()}
      />
      <FormIntro
        artwork="shop"
        title={t('pay.code.introTitle')}
        message={t('pay.code.introMessage', { length: QR_TOKEN_LENGTH })}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  input: { fontSize: typography.title.fontSize, fontVariant: ['tabular-nums'], letterSpacing: 1 },
});
