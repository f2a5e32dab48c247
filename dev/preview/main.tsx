import { createRoot } from 'react-dom/client';

import { DesktopShell } from './controls/DesktopShell';
import { getPreviewState, updatePreviewState } from './previewStore';

const DESKTOP_MEDIA_QUERY = '(min-width: 900px)';

window.chorongPreview = {
  getState: getPreviewState,
  updateState: updatePreviewState,
};

const root = createRoot(document.getElementById('root')!);

if (window.matchMedia(DESKTOP_MEDIA_QUERY).matches) {
  root.render(<DesktopShell />);
} else {
  // Skia reads the CanvasKit global when it is imported, so the app loads after it.
  const { loadSkia } = await import('./loadSkia');
  await loadSkia();
  const { PhonePreview } = await import('./PhonePreview');
  root.render(<PhonePreview />);
}
