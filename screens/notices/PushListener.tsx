import type { ReactElement } from 'react';

export default function PushListener(): ReactElement | null {
  return null;
}
