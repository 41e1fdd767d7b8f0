import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import Button from '@/components/Button';
import Screen from '@/components/Screen';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useSpending } from '@/hooks/useSpending';
import { useTranslation } from '@/hooks/useTranslation';
import { spacing } from '@/theme';
import { formatPoints } from '@/utils/formatNumber';
import { playHaptic } from '@/utils/haptics';
import { MAX_PAYMENT_POINTS } from '@contract/payments';
import { getRefusalMessage } from '@contract/refusals';
import type { Shop } from '@contract/shops';
import { createResultAction } from '@screens/spending/createResultAction';
import NotSpentDialog from '@screens/spending/NotSpentDialog';
import type { SpendingOutcome } from '@services/spendingService';

import AmountCard from './AmountCard';
import Keypad from './Keypad';
import PayeeCard from './PayeeCard';
import PaymentConfirmDialog from './PaymentConfirmDialog';
import { applyKeypadKey, findAmountProblem, getMaxAmount } from './paymentRules';

type PaymentFormProps = { shop: Shop; qrToken: string; balance: number; onRefused: () => void };

type PaymentStep =
  | { name: 'editing' }
  /** `balanceAfter` is fixed here, because the wallet changes before the dialog closes. */
  | { name: 'confirming'; balanceAfter: number }
  | { name: 'notPaid'; reason: string };

export default function PaymentForm({
  shop,
  qrToken,
  balance,
  onRefused,
}: PaymentFormProps): ReactElement {
  const { t, locale } = useTranslation();
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  const [amount, setAmount] = useState(0);
  const [step, setStep] = useState<PaymentStep>({ name: 'editing' });
  const { spend, isSpending } = useSpending('createPayment', handleOutcome);

  function handleOutcome(outcome: SpendingOutcome<'createPayment'>): void {
    playHaptic(outcome.status === 'completed' ? 'success' : 'error');
    switch (outcome.status) {
      case 'completed':
        setStep({ name: 'editing' });
        return navigation.dispatch(createResultAction(outcome.response));
      case 'refused':
        onRefused();
        return setStep({ name: 'notPaid', reason: outcome.refusal.message });
      case 'cancelled':
        return setStep({ name: 'notPaid', reason: t('common.tryAgainLater') });
      case 'unknown':
        return setStep({ name: 'editing' });
    }
  }

  function handleCloseDialog(): void {
    setStep({ name: 'editing' });
  }

  const problem = findAmountProblem(amount, balance);
  const problemMessages = {
    empty: undefined,
    aboveBalance: getRefusalMessage('insufficient_points', locale),
    aboveLimit: t('pay.amount.aboveLimit', { limit: formatPoints(MAX_PAYMENT_POINTS) }),
  };

  const footer = (
    <>
      <Keypad onPress={(key) => setAmount((current) => applyKeypadKey(current, key))} />
      <Button
        label={t('pay.amount.confirm')}
        isDisabled={problem !== null}
        onPress={() => setStep({ name: 'confirming', balanceAfter: balance - amount })}
      />
    </>
  );

  return (
    <Screen
      title={t('pay.amount.title')}
      footer={footer}
      contentStyle={isCompact && styles.compactContent}
    >
      <PayeeCard shop={shop} />
      <AmountCard
        amount={amount}
        balance={balance}
        // The balance drops before the result screen opens, which must not show as an error.
        error={problem && !isSpending ? problemMessages[problem] : undefined}
        onUseAll={() => setAmount(getMaxAmount(balance))}
      />
      {step.name === 'confirming' && (
        <PaymentConfirmDialog
          shopName={shop.name}
          amount={amount}
          balanceAfter={step.balanceAfter}
          isBusy={isSpending}
          onConfirm={() => spend({ shopId: shop.id, qrToken, amount })}
          onCancel={handleCloseDialog}
        />
      )}
      {step.name === 'notPaid' && (
        <NotSpentDialog title={t('pay.notPaid')} reason={step.reason} onClose={handleCloseDialog} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  compactContent: { gap: spacing.sm, paddingTop: spacing.sm, paddingBottom: 0 },
});
