import type { ReactElement } from 'react';

import Icon, { type IconName } from '@/components/Icon';
import ListRow from '@/components/ListRow';
import Tile from '@/components/Tile';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { Tint } from '@/theme';

type MenuRowProps = {
  icon: IconName;
  tint: Tint;
  title: string;
  subtitle?: string;
  value?: string;
  isDestructive?: boolean;
  onPress?: () => void;
};

export default function MenuRow({ icon, tint, ...rowProps }: MenuRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const tile = (
    <Tile tint={tint} size={36}>
      <Icon name={icon} size={21} color="navy" />
    </Tile>
  );
  return <ListRow icon={isLargeText ? undefined : tile} {...rowProps} />;
}
