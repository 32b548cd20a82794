import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { type PanelProps, TextCommand, Toggle } from './controls';
import { PERMISSION_STATUSES } from '../../simulator/permissions';

export function PhoneSection({ simulator }: PanelProps): ReactNode {
  const { biometrics, system, disk, links, permissions } = simulator;
  const { isRecognized } = useStore(biometrics.store);
  const { activity, isOnline, sharedText } = useStore(system.store);
  const { isFull } = useStore(disk.store);
  const { shortcuts, openedAddress } = useStore(links.store);
  const permissionStatuses = useStore(permissions.store);

  return (
    <section>
      <h2>Simulated phone</h2>
      <Toggle
        label="App is in the background"
        value={activity === 'background'}
        onChange={(value) => system.setActivity(value ? 'background' : 'active')}
      />
      <Toggle
        label="Storage is full"
        value={isFull}
        onChange={(value) => disk.store.setState({ isFull: value })}
      />

      <Toggle
        label="Airplane mode"
        value={!isOnline}
        onChange={(value) => system.store.setState({ isOnline: !value })}
      />
      <Toggle
        label="Fingerprint is recognised"
        value={isRecognized}
        onChange={(value) => biometrics.store.setState({ isRecognized: value })}
      />
      <button onClick={() => biometrics.removeKey()}>Enrol a new fingerprint</button>

      <h2>Permissions</h2>
      {Object.entries(permissionStatuses).map(([name, status]) => (
        <label key={name}>
          {name}
          <select
            value={status}
            onChange={({ target }) => {
              permissions.store.setState({ [name]: target.value });
              system.leaveAndReturn();
            }}
          >
            {PERMISSION_STATUSES.map((option) => (
              <option key={option}>{option}</option>
            ))}
          </select>
        </label>
      ))}

      <h2>Other apps</h2>
      {shortcuts.map(({ title, url }) => (
        <button key={url} onClick={() => links.sendIntent({ type: 'link', url })}>
          Shortcut: {title}
        </button>
      ))}
      <TextCommand
        label="Share to Tickfold"
        initialText="Text from another app"
        onSend={(text) => links.sendIntent({ type: 'sharedText', text })}
      />
      {sharedText && <p>Shared from Tickfold: {sharedText.slice(0, 300)}</p>}
      {openedAddress && <p>Opened: {openedAddress}</p>}
    </section>
  );
}
