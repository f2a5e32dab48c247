import { updatePreviewState, usePreviewState } from '../previewStore';
import { CheckboxField, RangeField, SelectField } from './fields';

const PERMISSION_LABELS = {
  undetermined: 'Not asked yet',
  granted: 'Granted',
  denied: 'Denied',
};

function RoomControls() {
  return (
    <section>
      <h2>Camera</h2>
      <SelectField
        label="Source"
        name="cameraSource"
        optionLabels={{ room: 'Simulated room', webcam: 'Webcam' }}
      />
      <RangeField
        label="Distance (m)"
        name="distanceM"
        min={1}
        max={4.5}
        step={0.1}
      />
      <SelectField
        label="Covered eye"
        name="coveredEye"
        optionLabels={{
          L: 'Left (tests the right)',
          R: 'Right (tests the left)',
          none: 'Neither',
          both: 'Both',
        }}
      />
      <RangeField
        label="Child's IPD (mm)"
        name="ipdMm"
        min={42}
        max={64}
        step={1}
      />
      <RangeField label="Light" name="lightLevel" min={0} max={1} step={0.05} />
      <SelectField
        label="Second person"
        name="secondPerson"
        optionLabels={{
          none: 'None',
          besideChild: 'Beside the child',
          besidePhone: 'Beside the phone',
        }}
      />
      <CheckboxField label="Child in view" name="isChildPresent" />
      <p>
        The app assumes an IPD of 48 mm under 5 years, 52 mm from 5 to 8 and 56
        mm from 9.
      </p>
    </section>
  );
}

function DeviceControls() {
  return (
    <section>
      <h2>Phone</h2>
      <CheckboxField label="Offline" name="isOffline" />
      <CheckboxField label="Known pixel density" name="hasPixelDensity" />
      <CheckboxField label="Known focal length" name="hasFocalLength" />
      <CheckboxField label="Camera failure" name="hasCameraFailed" />
      <SelectField
        label="Country"
        name="countryCode"
        optionLabels={{ KR: 'Korea', US: 'United States' }}
      />
      <SelectField
        label="Answer to permission dialogs"
        name="permissionAnswer"
        optionLabels={{ granted: 'Allow', denied: 'Refuse' }}
      />
      <SelectField
        label="Camera permission"
        name="cameraPermission"
        optionLabels={PERMISSION_LABELS}
      />
      <SelectField
        label="Notification permission"
        name="notificationPermission"
        optionLabels={PERMISSION_LABELS}
      />
      <RangeField
        label="Font scale (on reload)"
        name="fontScale"
        min={1}
        max={2}
        step={0.25}
      />
    </section>
  );
}

function DeviceOutput() {
  const state = usePreviewState();
  const rows = {
    'Last spoken text': state.lastSpokenText ?? 'None',
    'Last dialed number': state.lastDialedNumber ?? 'None',
    'Kept awake': state.isKeptAwake ? 'Yes' : 'No',
    'Full brightness': state.isBrightnessMaximized ? 'Yes' : 'No',
    'System settings opened': state.hasOpenedSettings ? 'Yes' : 'No',
  };
  return (
    <section>
      <h2>Output</h2>
      <dl>
        {Object.entries(rows).map(([label, value]) => (
          <div key={label}>
            <dt>{label}</dt>
            <dd>{value}</dd>
          </div>
        ))}
      </dl>
    </section>
  );
}

function ScheduledNotifications() {
  const { notifications } = usePreviewState();
  return (
    <section>
      <h2>Scheduled notifications</h2>
      <p>{notifications.length === 0 ? 'None.' : 'Click one to tap it.'}</p>
      {notifications.map(
        ({ id, title, body, sendAt, childId, appointmentId }) => (
          <button
            key={id}
            className="notification"
            onClick={() =>
              updatePreviewState({ pendingTap: { childId, appointmentId } })
            }
          >
            <strong>{title}</strong>
            {body}
            <time>{new Date(sendAt).toLocaleString()}</time>
          </button>
        ),
      )}
    </section>
  );
}

export function Controls() {
  return (
    <div className="controls">
      <RoomControls />
      <DeviceOutput />
      <DeviceControls />
      <ScheduledNotifications />
    </div>
  );
}
