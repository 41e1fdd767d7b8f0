import type { ReactElement } from 'react';

export default function ScanScreen(): ReactElement | null {
  return null;
}
