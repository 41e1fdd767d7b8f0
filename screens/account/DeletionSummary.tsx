import type { ReactElement } from 'react';

import ArtworkTile from '@/components/ArtworkTile';
import Banner from '@/components/Banner';
import ListRow from '@/components/ListRow';
import ListSection from '@/components/ListSection';
import { useTranslation } from '@/hooks/useTranslation';
import { formatPoints } from '@/utils/formatNumber';
import type { Account } from '@contract/account';

type DeletionSummaryProps = { account: Account };

export default function DeletionSummary({ account }: DeletionSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { wallet, openOrderCount } = account;

  return (
    <>
      <Banner
        tone="warning"
        title={t('account.deletion.warningTitle')}
        message={t('account.deletion.warningMessage')}
      />
      <ListSection title={t('account.deletion.losses')} footnote={t('account.deletion.dataNote')}>
        <ListRow
          icon={<ArtworkTile name="coin" size={44} />}
          title={t('history.currencies.points')}
          value={formatPoints(wallet.points)}
        />
        <ListRow
          icon={<ArtworkTile name="key" size={44} />}
          title={t('history.currencies.keys')}
          value={t('account.deletion.keyCount', { count: wallet.keys })}
        />
        <ListRow
          icon={<ArtworkTile name="gift" size={44} />}
          title={t('account.deletion.openOrders')}
          value={t('account.deletion.orderCount', { count: openOrderCount })}
        />
      </ListSection>
    </>
  );
}
