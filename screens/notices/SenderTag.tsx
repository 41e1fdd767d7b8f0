import type { ReactElement } from 'react';

import Tag from '@/components/Tag';
import { useTranslation } from '@/hooks/useTranslation';
import type { SenderType } from '@contract/notices';

type SenderTagProps = { senderType: SenderType };

export default function SenderTag({ senderType }: SenderTagProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Tag
      label={t(`notices.senders.${senderType}`)}
      tone={senderType === 'town' ? 'success' : 'warning'}
    />
  );
}
