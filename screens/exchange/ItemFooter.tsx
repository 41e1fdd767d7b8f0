import type { ReactElement } from 'react';
import { View } from 'react-native';

import AppText from '@/components/AppText';
import Button from '@/components/Button';
import DetailRow from '@/components/DetailRow';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useTranslation } from '@/hooks/useTranslation';
import { formatPoints } from '@/utils/formatNumber';
import type { ExchangeItem } from '@contract/exchange';
import { getRefusalMessage } from '@contract/refusals';

import { findItemProblem, getTranslationScope } from './itemRules';

type ItemFooterProps = { item: ExchangeItem; balance: number; onSubmit: () => void };

export default function ItemFooter({ item, balance, onSubmit }: ItemFooterProps): ReactElement {
  const { t, locale } = useTranslation();
  const isLargeText = useIsLargeText();
  const problem = findItemProblem(item, balance);

  return (
    <>
      <View>
        {/* With large text, the footer would leave no room for the item. */}
        {!isLargeText && <DetailRow label={t('exchange.balance')} value={formatPoints(balance)} />}
        {problem && (
          <AppText variant="bodyBold" color="danger" align="center">
            {getRefusalMessage(problem, locale)}
          </AppText>
        )}
      </View>
      <Button
        label={t(`${getTranslationScope(item.kind)}.submit`)}
        isDisabled={problem !== null}
        onPress={onSubmit}
      />
    </>
  );
}
