import type { ReactElement } from 'react';

export default function HomeNoticesCard(): ReactElement | null {
  return null;
}
