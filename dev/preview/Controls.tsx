import type {ReactNode} from 'react';
import {LANGUAGES} from '../../i18n/languages';
import {PURCHASE_OUTCOMES} from '../billing-fake';
import type {DevServices} from '../devServices';
import {SCENES} from '../simulation/scenes';
import type {SceneName} from '../simulation/scenes';
import {PHONES} from './phones';
import {getQueryValue, setQueryValue, START_NAMES} from './previewOptions';
import type {QueryName} from './previewOptions';

const LAUNCH_CONTROLS: [string, QueryName, string[]][] = [
  ['Open on', 'start', START_NAMES],
  ['Phone', 'phone', Object.keys(PHONES)],
  ['Device language', 'locale', LANGUAGES],
  ['Text size', 'fontScale', ['1', '1.3', '2']],
];

interface SelectProps<Value> {
  label: string;
  values: readonly Value[];
  initialValue?: Value;
  onSelect(value: Value): void;
}

function Select<Value extends string>({
  label,
  values,
  initialValue,
  onSelect,
}: SelectProps<Value>): ReactNode {
  return (
    <label>
      {label}
      <select
        defaultValue={initialValue}
        onChange={event => onSelect(values[event.target.selectedIndex])}>
        {values.map(value => (
          <option key={value}>{value}</option>
        ))}
      </select>
    </label>
  );
}

interface ControlsProps {
  services: DevServices;
  children?: ReactNode;
}

/** The panel beside the phone, which commands the stand-ins. */
export function Controls({services, children}: ControlsProps): ReactNode {
  const {billing, device, feed, permissions, storage} = services;
  const toggles: Record<string, (isChecked: boolean) => void> = {
    Charging: isCharging => device.updateStatus({isCharging}),
    'Low battery': isLow =>
      device.updateStatus({batteryLevel: isLow ? 0.07 : 0.8}),
    Hot: isHot => device.updateStatus({isHot}),
    'In the background': isAway => device.setForeground(!isAway),
    'Store unreachable': isUnreachable => billing.setReachable(!isUnreachable),
    'Storage writes fail': storage.setWritesFailing,
  };
  return (
    <aside id="controls">
      <h1>Gapline preview</h1>
      {LAUNCH_CONTROLS.map(([label, name, values]) => (
        <Select
          key={name}
          label={label}
          values={values}
          initialValue={getQueryValue(name)}
          onSelect={value => setQueryValue(name, value)}
        />
      ))}
      <h2>Road</h2>
      <Select
        label="Scene"
        values={Object.keys(SCENES) as SceneName[]}
        onSelect={name => feed.setScene(SCENES[name])}
      />
      {children}
      <h2>Phone</h2>
      <Select
        label="Camera permission"
        values={['granted', 'requestable', 'blocked']}
        initialValue={permissions.status.camera}
        onSelect={camera => {
          permissions.status.camera = camera;
          device.setForeground(true);
        }}
      />
      <Select
        label="Location permission"
        values={['granted', 'requestable', 'blocked', 'approximate']}
        initialValue={permissions.status.location}
        onSelect={location => {
          permissions.status.location = location;
          device.setForeground(true);
        }}
      />
      <Select
        label="Next purchase"
        values={PURCHASE_OUTCOMES}
        onSelect={billing.setPurchaseOutcome}
      />
      {Object.entries(toggles).map(([label, onToggle]) => (
        <label key={label}>
          {label}
          <input
            type="checkbox"
            onChange={event => onToggle(event.target.checked)}
          />
        </label>
      ))}
    </aside>
  );
}
