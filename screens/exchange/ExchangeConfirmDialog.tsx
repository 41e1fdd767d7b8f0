import type { ReactElement } from 'react';
import { View } from 'react-native';

import AppText from '@/components/AppText';
import Banner from '@/components/Banner';
import ConfirmDialog from '@/components/ConfirmDialog';
import DetailRow from '@/components/DetailRow';
import PointsAmount from '@/components/PointsAmount';
import { useTranslation } from '@/hooks/useTranslation';
import { formatPoints } from '@/utils/formatNumber';
import type { ExchangeItem } from '@contract/exchange';

import { getTranslationScope } from './itemRules';

type ExchangeConfirmDialogProps = {
  item: ExchangeItem;
  balance: number;
  isBusy: boolean;
  onConfirm: () => void;
  onCancel: () => void;
};

export default function ExchangeConfirmDialog({
  item,
  balance,
  ...dialogProps
}: ExchangeConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  const scope = getTranslationScope(item.kind);

  // The warning comes first, so that large text cannot push it out of view.
  return (
    <ConfirmDialog
      isVisible
      title={t(`${scope}.confirmTitle`)}
      confirmLabel={t(`${scope}.confirm`, { points: formatPoints(item.pricePoints) })}
      {...dialogProps}
    >
      <Banner tone="warning" message={t('exchange.noReturn')} maxFontSizeMultiplier={1.5} />
      <View>
        <AppText variant="heading" align="center" maxFontSizeMultiplier={1.5}>
          {item.name}
        </AppText>
        <PointsAmount points={item.pricePoints} color="primary" align="center" />
      </View>
      <DetailRow
        label={t('exchange.balanceAfter')}
        value={formatPoints(balance - item.pricePoints)}
      />
    </ConfirmDialog>
  );
}
