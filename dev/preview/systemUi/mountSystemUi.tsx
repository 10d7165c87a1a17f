import { createRoot } from 'react-dom/client';

import { DARK_COLORS } from '@/theme/colors';

import { overrideWindowDimensions } from '../windowDimensions';
import { LockPromptDialog, NotificationBanners } from './Overlays';
import { Panel } from './Panel';

import './frame.css';
import './standIns.css';

const PANEL_ID = 'phone-controls';

/** Stands in for the system settings. */
export async function openPanel(): Promise<void> {
  const panel = document.getElementById(PANEL_ID);
  panel?.showPopover();
  panel?.querySelector('select')?.focus();
}

/** Draws the phone's frame, its controls and the system's overlays, outside the app's React tree. */
export function mountSystemUi(): void {
  const { body, documentElement } = document;
  for (const [name, color] of Object.entries(DARK_COLORS)) {
    documentElement.style.setProperty(`--${name}`, color);
  }
  overrideWindowDimensions(() => ({ width: body.clientWidth, height: body.clientHeight }));

  createRoot(body.appendChild(document.createElement('div'))).render(
    <>
      <NotificationBanners />
      <LockPromptDialog />
    </>,
  );
  // The body is the phone's screen and clips its content, so the panel is its sibling.
  createRoot(documentElement.appendChild(document.createElement('aside'))).render(
    <div className="stand-in">
      <button className="panel-handle" popoverTarget={PANEL_ID} aria-label="Phone controls">
        ‹
      </button>
      <div id={PANEL_ID} className="card panel" popover="auto">
        <Panel />
      </div>
    </div>,
  );
}
