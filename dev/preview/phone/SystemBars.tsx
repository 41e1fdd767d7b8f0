import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { createPortal } from 'react-dom';

/** Draws a status bar and a home indicator in the safe-area insets, above every dialog. */
export default function SystemBars(): ReactElement {
  return createPortal(
    <div className="system-bars" aria-hidden>
      <div className="status-bar">
        <span>9:41</span>
        <span className="status-icons">
          <Ionicons name="cellular" size={16} color="white" />
          <Ionicons name="wifi" size={16} color="white" />
          <Ionicons name="battery-full" size={22} color="white" />
        </span>
      </div>
      <div className="home-indicator" />
    </div>,
    document.body,
  );
}
