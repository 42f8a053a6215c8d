import { createStylesHook } from '@leeway/app/src/theme/createStylesHook';
import { useEffect, useState } from 'react';
import { Modal } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { DevControlPanel } from './DevControlPanel';

/** Draws nothing until the trigger that addTrigger(openPanel) installs is used. */
export function ControlPanelModal({ addTrigger, ...panelProps }) {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const closePanel = () => setIsOpen(false);

  useEffect(() => addTrigger(() => setIsOpen(true)), [addTrigger]);

  return (
    <Modal visible={isOpen} animationType="slide" onRequestClose={closePanel}>
      <SafeAreaProvider>
        <SafeAreaView style={styles.modal}>
          <DevControlPanel {...panelProps} onClose={closePanel} />
        </SafeAreaView>
      </SafeAreaProvider>
    </Modal>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  modal: { flex: 1, backgroundColor: colors.background },
}));
