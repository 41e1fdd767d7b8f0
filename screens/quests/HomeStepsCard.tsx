import type { ReactElement } from 'react';

export default function HomeStepsCard(): ReactElement | null {
  return null;
}
