import type { ReactElement } from 'react';

export default function PendingRequestDialog(): ReactElement | null {
  return null;
}
