import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { createPortal } from 'react-dom';

// One layer greys the screen behind the bars and the next inverts it, so they suit any background.
const BLEND_MODES = ['saturation', 'difference'] as const;

/** Draws a status bar and a home indicator in the safe-area insets, above every dialog. */
export default function SystemBars(): ReactElement {
  return createPortal(
    BLEND_MODES.map((mixBlendMode) => (
      <div key={mixBlendMode} className="system-bars" style={{ mixBlendMode }} aria-hidden>
        <div className="status-bar">
          <span>9:41</span>
          <span className="status-icons">
            <Ionicons name="cellular" size={16} color="white" />
            <Ionicons name="wifi" size={16} color="white" />
            <Ionicons name="battery-full" size={22} color="white" />
          </span>
        </div>
        <div className="home-indicator" />
      </div>
    )),
    document.body,
  );
}
