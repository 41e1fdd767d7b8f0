import type { ReactElement } from 'react';

export default function MenuScreen(): ReactElement | null {
  return null;
}
