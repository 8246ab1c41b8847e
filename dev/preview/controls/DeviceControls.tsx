import { useSyncExternalStore } from 'react';
import type { FakeConnectivity } from '../../fakes/fake-connectivity';
import { PHONE_SIZES, previewOptions } from '../preview-options';

const SIZE_LABELS = Object.fromEntries(
  Object.entries(PHONE_SIZES).map(([name, { width, height }]) => [
    name,
    `${width} × ${height}`,
  ]),
);

interface OptionSelectProps {
  label: string;
  name: keyof typeof previewOptions;
  labelsByValue: Record<string, string>;
}

/** Sets one query parameter of the framed page, which restarts the app. */
function OptionSelect({ label, name, labelsByValue }: OptionSelectProps) {
  function handleChange(value: string) {
    const query = new URLSearchParams(parent.location.search);
    query.set(name, value);
    parent.location.search = query.toString();
  }

  return (
    <label>
      {label}
      <select
        value={previewOptions[name]}
        onChange={event => handleChange(event.target.value)}
      >
        {Object.entries(labelsByValue).map(([value, valueLabel]) => (
          <option key={value} value={value}>
            {valueLabel}
          </option>
        ))}
      </select>
    </label>
  );
}

export function DeviceControls({
  connectivity,
}: {
  connectivity: FakeConnectivity;
}) {
  const isOnline = useSyncExternalStore(
    connectivity.addListener,
    connectivity.isOnline,
  );
  return (
    <fieldset>
      <legend>Device</legend>
      <OptionSelect
        label="Phone"
        name="device"
        labelsByValue={{ 1: 'First', 2: 'Second', 3: 'Third' }}
      />
      <OptionSelect label="Screen" name="size" labelsByValue={SIZE_LABELS} />
      <OptionSelect
        label="Text size"
        name="textScale"
        labelsByValue={{ 1: '100%', 1.3: '130%' }}
      />
      <label>
        Network
        <input
          type="checkbox"
          checked={isOnline}
          onChange={event => connectivity.setOnline(event.target.checked)}
        />
      </label>
      <button type="button" onClick={() => location.reload()}>
        Kill and reopen the app
      </button>
    </fieldset>
  );
}
