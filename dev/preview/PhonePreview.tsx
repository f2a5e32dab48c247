import { App } from '../../src/App';
import { API_URL } from './apiUrl';
import { ControlsDrawer } from './controls/ControlsDrawer';
import { previewDevice } from './device/previewDevice';
import { emulateFontScale } from './fontScale';
import { getPreviewState } from './previewStore';

const isInsideDesktopShell = window.parent !== window;

emulateFontScale(getPreviewState().fontScale);

export function PhonePreview() {
  return (
    <>
      <App device={previewDevice} apiUrl={API_URL} />
      {!isInsideDesktopShell && <ControlsDrawer />}
    </>
  );
}
