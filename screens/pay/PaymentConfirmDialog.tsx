import type { ReactElement } from 'react';
import { View } from 'react-native';

import AppText from '@/components/AppText';
import ConfirmDialog from '@/components/ConfirmDialog';
import DetailRow from '@/components/DetailRow';
import Divider from '@/components/Divider';
import PointsAmount from '@/components/PointsAmount';
import { useTranslation } from '@/hooks/useTranslation';
import { formatPoints } from '@/utils/formatNumber';

type PaymentConfirmDialogProps = {
  shopName: string;
  amount: number;
  balanceAfter: number;
  isBusy: boolean;
  onConfirm: () => void;
  onCancel: () => void;
};

export default function PaymentConfirmDialog({
  shopName,
  amount,
  balanceAfter,
  ...dialogProps
}: PaymentConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      isVisible
      title={t('pay.confirm.title')}
      confirmLabel={t('pay.confirm.submit', { amount: formatPoints(amount) })}
      {...dialogProps}
    >
      <View>
        <PointsAmount points={amount} color="primary" align="center" />
        <AppText variant="heading" align="center" maxFontSizeMultiplier={1.3}>
          {shopName}
        </AppText>
      </View>
      <Divider />
      <DetailRow label={t('pay.confirm.balanceAfter')} value={formatPoints(balanceAfter)} />
      <AppText variant="secondary" color="textSecondary" align="center">
        {t('pay.confirm.advice')}
      </AppText>
    </ConfirmDialog>
  );
}
