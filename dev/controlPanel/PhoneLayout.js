import { isRunningInExpoGo } from 'expo';
import { registerDevMenuItems } from 'expo-dev-client';

import { ControlPanelModal } from './ControlPanelModal';

function addDevMenuTrigger(openPanel) {
  // Only a development build has a menu that accepts items.
  if (!isRunningInExpoGo()) {
    registerDevMenuItems([
      { name: 'Development controls', callback: openPanel, shouldCollapse: true },
    ]);
  }
}

/** On a phone, the control panel opens from the developer menu. */
export function PhoneLayout({ children, ...panelProps }) {
  return (
    <>
      {children}
      <ControlPanelModal addTrigger={addDevMenuTrigger} {...panelProps} />
    </>
  );
}
