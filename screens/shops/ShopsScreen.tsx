import type { ReactElement } from 'react';

export default function ShopsScreen(): ReactElement | null {
  return null;
}
