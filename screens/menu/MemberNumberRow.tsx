import type { ReactElement } from 'react';

import { useTranslation } from '@/hooks/useTranslation';
import { formatDigitGroups } from '@/utils/formatNumber';

import MenuRow from './MenuRow';

type MemberNumberRowProps = { memberNumber: string };

export default function MemberNumberRow({ memberNumber }: MemberNumberRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <MenuRow
      icon="card-outline"
      tint="amber"
      title={formatDigitGroups(memberNumber)}
      subtitle={t('home.memberCard.number')}
    />
  );
}
