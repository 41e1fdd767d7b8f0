import type { ReactElement } from 'react';

import AppText from '@/components/AppText';
import ArtworkTile from '@/components/ArtworkTile';
import Banner from '@/components/Banner';
import ListRow from '@/components/ListRow';
import ListSection from '@/components/ListSection';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useTranslation } from '@/hooks/useTranslation';
import { formatPoints } from '@/utils/formatNumber';
import type { Account } from '@contract/account';

type DeletionSummaryProps = { account: Account };

export default function DeletionSummary({ account }: DeletionSummaryProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { wallet, openOrderCount } = account;
  const losses = [
    { artwork: 'coin', title: t('history.currencies.points'), amount: formatPoints(wallet.points) },
    {
      artwork: 'key',
      title: t('history.currencies.keys'),
      amount: t('account.deletion.keyCount', { count: wallet.keys }),
    },
    {
      artwork: 'gift',
      title: t('account.deletion.openOrders'),
      amount: t('account.deletion.orderCount', { count: openOrderCount }),
    },
  ] as const;

  return (
    <>
      <Banner
        tone="warning"
        title={t('account.deletion.warningTitle')}
        message={t('account.deletion.warningMessage')}
      />
      <ListSection title={t('account.deletion.losses')} footnote={t('account.deletion.dataNote')}>
        {losses.map(({ artwork, title, amount }) => (
          <ListRow
            key={artwork}
            icon={isLargeText ? undefined : <ArtworkTile name={artwork} size={44} />}
            title={title}
            accessory={
              <AppText variant="heading" isTabular>
                {amount}
              </AppText>
            }
          />
        ))}
      </ListSection>
    </>
  );
}
