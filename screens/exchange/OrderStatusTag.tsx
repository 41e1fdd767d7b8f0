import type { ReactElement } from 'react';

import type { IconName } from '@/components/Icon';
import Tag from '@/components/Tag';
import { useTranslation } from '@/hooks/useTranslation';
import type { Tone } from '@/theme';
import type { Order } from '@contract/exchange';

const APPEARANCES: Record<Order['status'], { tone: Tone; icon: IconName }> = {
  awaiting_pickup: { tone: 'warning', icon: 'time' },
  handed_over: { tone: 'neutral', icon: 'checkmark' },
  donated: { tone: 'success', icon: 'heart' },
};

type OrderStatusTagProps = { status: Order['status'] };

export default function OrderStatusTag({ status }: OrderStatusTagProps): ReactElement {
  const { t } = useTranslation();
  return <Tag label={t(`exchange.orders.statuses.${status}`)} {...APPEARANCES[status]} />;
}
