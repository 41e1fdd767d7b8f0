import type { ReactElement } from 'react';

export default function NoticesScreen(): ReactElement | null {
  return null;
}
