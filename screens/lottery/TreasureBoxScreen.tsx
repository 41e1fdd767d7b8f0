import { useRef, type ReactElement } from 'react';
import { StyleSheet, type ScrollView } from 'react-native';

import Banner from '@/components/Banner';
import Button from '@/components/Button';
import ConfirmDialog from '@/components/ConfirmDialog';
import KeyPill from '@/components/KeyPill';
import Screen from '@/components/Screen';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useTranslation } from '@/hooks/useTranslation';
import { useWallet } from '@/hooks/useWallet';
import type { RootScreenProps } from '@/navigation/routes';
import { spacing } from '@/theme';
import NotSpentDialog from '@screens/spending/NotSpentDialog';

import BoxActions from './BoxActions';
import BoxHeadline from './BoxHeadline';
import BoxScene from './BoxScene';
import OddsPanel from './OddsPanel';
import { useBoxOpening } from './useBoxOpening';

export default function TreasureBoxScreen({ route }: RootScreenProps<'TreasureBox'>): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { data, error, isFetching, refetch } = useApiQuery('getTreasureBox', {});
  const keyCount = useWallet()?.keys;
  const opening = useBoxOpening(route.params?.result, refetch);
  const { step, isOpening } = opening;
  const prizeTable = data?.prizeTable;
  const prizePoints = step.name === 'revealed' ? step.prizePoints : undefined;
  const scrollViewRef = useRef<ScrollView>(null);

  function handleConfirm(prizeTableId: string): void {
    // Reading the odds can have scrolled the box and its result out of view.
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
    opening.openBox(prizeTableId);
  }

  const footer =
    error && !data ? (
      <Button
        variant="amber"
        icon="refresh"
        label={t('common.retry')}
        isBusy={isFetching}
        onPress={refetch}
      />
    ) : (
      <BoxActions
        prizeTable={prizeTable}
        keyCount={keyCount}
        isOpening={isOpening}
        hasResult={prizePoints !== undefined}
        onOpen={opening.requestConfirmation}
      />
    );

  return (
    <Screen
      gradient="night"
      title={t('lottery.title')}
      headerRight={keyCount !== undefined && <KeyPill keyCount={keyCount} />}
      footer={footer}
      contentStyle={styles.content}
      scrollViewRef={scrollViewRef}
    >
      <BoxScene isShaking={isOpening} prizePoints={prizePoints}>
        <BoxHeadline prizeTable={prizeTable} isOpening={isOpening} prizePoints={prizePoints} />
      </BoxScene>
      {error && (
        <Banner
          tone="warning"
          isAnnounced
          title={t(data ? 'common.refreshFailed' : 'common.loadFailed')}
          message={getErrorMessage(error)}
        />
      )}
      {data && <OddsPanel prizeTable={data.prizeTable} />}
      {step.name === 'confirming' && (
        <ConfirmDialog
          isVisible
          artwork="treasureBox"
          title={t('lottery.confirm.title')}
          message={t('lottery.confirm.message')}
          confirmLabel={t('lottery.confirm.submit')}
          onConfirm={() => handleConfirm(step.prizeTableId)}
          onCancel={opening.resetStep}
        />
      )}
      {step.name === 'notOpened' && (
        <NotSpentDialog
          title={t('lottery.notOpened')}
          message={t('lottery.keyNotUsed')}
          reason={step.reason}
          onClose={opening.resetStep}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0, paddingBottom: spacing.xs },
});
