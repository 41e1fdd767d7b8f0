import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useSpending } from '@/hooks/useSpending';
import { useTranslation } from '@/hooks/useTranslation';
import { playHaptic } from '@/utils/haptics';
import type { LotteryResult } from '@contract/lottery';
import type { SpendingOutcome } from '@services/spendingService';

/** How long the box keeps shaking once the result is known. */
const REVEAL_DELAY_MS = 1_100;

type OpeningStep =
  | { name: 'idle' }
  /** `prizeTableId` is fixed here, because a refresh can replace the table behind the dialog. */
  | { name: 'confirming'; prizeTableId: string }
  | { name: 'drawn' | 'revealed'; prizePoints: number }
  | { name: 'notOpened'; reason: string };

type BoxOpening = {
  step: OpeningStep;
  /** From the confirmation until the result shows. */
  isOpening: boolean;
  requestConfirmation: (prizeTableId: string) => void;
  openBox: (prizeTableId: string) => void;
  resetStep: () => void;
};

/** `recoveredResult` belongs to an earlier request whose response was lost. */
export function useBoxOpening(
  recoveredResult: LotteryResult | undefined,
  onRefused: () => void,
): BoxOpening {
  const { t } = useTranslation();
  const revealDelayMs = useReducedMotion() ? 0 : REVEAL_DELAY_MS;
  const [step, setStep] = useState<OpeningStep>(
    recoveredResult ? { name: 'drawn', ...recoveredResult } : { name: 'idle' },
  );
  const { spend, isSpending } = useSpending('openTreasureBox', handleOutcome);

  function handleOutcome(outcome: SpendingOutcome<'openTreasureBox'>): void {
    if (outcome.status !== 'completed') playHaptic('error');
    switch (outcome.status) {
      case 'completed':
        return setStep({ name: 'drawn', prizePoints: outcome.response.prizePoints });
      case 'refused':
        onRefused();
        return setStep({ name: 'notOpened', reason: outcome.refusal.message });
      case 'cancelled':
        return setStep({ name: 'notOpened', reason: t('common.tryAgainLater') });
      case 'unknown':
        return setStep({ name: 'idle' });
    }
  }

  useEffect(() => {
    if (step.name !== 'drawn') return;
    const timer = setTimeout(() => {
      if (step.prizePoints > 0) playHaptic('success');
      setStep({ ...step, name: 'revealed' });
    }, revealDelayMs);
    return () => clearTimeout(timer);
  }, [step, revealDelayMs]);

  return {
    step,
    isOpening: isSpending || step.name === 'drawn',
    requestConfirmation: (prizeTableId) => setStep({ name: 'confirming', prizeTableId }),
    openBox(prizeTableId) {
      setStep({ name: 'idle' });
      void spend({ prizeTableId });
    },
    resetStep: () => setStep({ name: 'idle' }),
  };
}
