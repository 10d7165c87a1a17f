import { useActionState } from 'react';
import { useStore } from 'zustand';

import { SIMULATOR_URL } from '../../runner/addresses';
import { backgroundJob } from '../standIns/background';
import {
  systemSettings,
  type PermissionName,
  type SystemSettings,
} from '../standIns/systemSettings';

interface PermissionFieldProps<Name extends PermissionName> {
  name: Name;
  label: string;
  options: Record<SystemSettings[Name], string>;
}

function PermissionField<Name extends PermissionName>({
  name,
  label,
  options,
}: PermissionFieldProps<Name>) {
  const permission = useStore(systemSettings, (settings) => settings[name]);
  return (
    <label>
      {label}
      <select
        value={permission}
        onChange={({ target }) => systemSettings.setState({ [name]: target.value })}
      >
        {Object.entries<string>(options).map(([value, text]) => (
          <option key={value} value={value}>
            {text}
          </option>
        ))}
      </select>
    </label>
  );
}

function BackgroundJobForm() {
  const { isEnabled, runJob } = useStore(backgroundJob);
  const [result, submitForm, isRunning] = useActionState(
    () => runJob().then(() => `Finished at ${new Date().toLocaleTimeString()}`, String),
    '',
  );
  return (
    <form action={submitForm}>
      <button disabled={!isEnabled || isRunning}>Run background job</button>
      <p role="status">{isEnabled ? result : 'Pair a branch to schedule the job.'}</p>
    </form>
  );
}

export function Panel() {
  const isAirplaneMode = useStore(systemSettings, (settings) => settings.isAirplaneMode);
  return (
    <>
      <h2>Phone controls</h2>
      <label className="switch">
        Airplane mode
        <input
          type="checkbox"
          checked={isAirplaneMode}
          onChange={({ target }) => systemSettings.setState({ isAirplaneMode: target.checked })}
        />
      </label>
      <PermissionField
        name="cameraPermission"
        label="Camera permission"
        options={{ granted: 'Allowed', askable: 'Not asked yet', blocked: 'Denied' }}
      />
      <PermissionField
        name="notificationPermission"
        label="Notification permission"
        options={{ granted: 'Allowed', undetermined: 'Not asked yet', denied: 'Denied' }}
      />
      <BackgroundJobForm />
      <a href={SIMULATOR_URL} target="_blank" rel="noreferrer">
        Open the POS simulator ↗
      </a>
    </>
  );
}
