import { useState } from 'react';

import { Controls } from './Controls';

export function ControlsDrawer() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <aside>
      {/* The handle is transparent in an automated browser, so screenshots show only the app. */}
      <button
        className="drawer-handle"
        data-transparent={navigator.webdriver && !isOpen}
        aria-label="Preview controls"
        aria-expanded={isOpen}
        onClick={() => setIsOpen(!isOpen)}
      />
      {isOpen && (
        <div className="drawer">
          <Controls />
        </div>
      )}
    </aside>
  );
}
