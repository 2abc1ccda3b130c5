import { getDemoLogin } from '../demoLogins';

const SPEEDS_MS = { Halt: 0, Walk: 1.5, Tölt: 3.5, Canter: 6, Pace: 10 };
const CLOCK_RATES = { 'Real time': 1, '10 ×': 10, '60 ×': 60 };

function SettingSelect({ label, options, settings, name }) {
  return (
    <label>
      {label}
      <select
        defaultValue={settings[name]}
        onChange={event => (settings[name] = Number(event.target.value))}
      >
        {Object.entries(options).map(([text, value]) => (
          <option key={text} value={value}>
            {text}
          </option>
        ))}
      </select>
    </label>
  );
}

function Checkbox({ label, isChecked = true, onChange }) {
  return (
    <label>
      {label}
      <input
        type="checkbox"
        defaultChecked={isChecked}
        onChange={event => onChange(event.target.checked)}
      />
    </label>
  );
}

export function PhoneControls({
  services: { geolocation, networkStatus },
  simulation: { settings },
}) {
  return (
    <fieldset>
      <legend>Phone</legend>
      <p>
        Demo login: {getDemoLogin().email}, {getDemoLogin().password}
      </p>
      <Checkbox
        label="Network"
        isChecked={networkStatus.isOnline()}
        onChange={networkStatus.setOnline}
      />
      <Checkbox
        label="Location permission"
        onChange={isGranted => geolocation.setPermission(isGranted ? 'granted' : 'denied')}
      />
      <Checkbox label="GPS signal" onChange={hasSignal => (settings.hasSignal = hasSignal)} />
      <SettingSelect
        label="Simulated ride"
        options={SPEEDS_MS}
        settings={settings}
        name="speedMs"
      />
      <SettingSelect label="Clock" options={CLOCK_RATES} settings={settings} name="clockRate" />
    </fieldset>
  );
}
