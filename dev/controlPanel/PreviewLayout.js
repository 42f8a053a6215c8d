import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { PhoneFrame } from '../preview/PhoneFrame';
import { ControlPanelModal } from './ControlPanelModal';
import { DevControlPanel } from './DevControlPanel';

const MIN_WINDOW_WIDTH_FOR_SIDEBAR = 900;
const PANEL_URL_HASH = '#controls';

function addUrlHashTrigger(openPanel) {
  function handleHashChange() {
    if (window.location.hash === PANEL_URL_HASH) {
      window.location.hash = '';
      openPanel();
    }
  }
  handleHashChange();
  window.addEventListener('hashchange', handleHashChange);
  return () => window.removeEventListener('hashchange', handleHashChange);
}

/** Shows the control panel beside the app. In a narrow window, adding #controls to the URL opens it. */
export function PreviewLayout({ children, ...panelProps }) {
  const { width } = useWindowDimensions();

  return (
    <View style={styles.row}>
      <PhoneFrame>{children}</PhoneFrame>
      {width >= MIN_WINDOW_WIDTH_FOR_SIDEBAR ? (
        <View style={styles.sidebar}>
          <DevControlPanel {...panelProps} />
        </View>
      ) : (
        <ControlPanelModal addTrigger={addUrlHashTrigger} {...panelProps} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  sidebar: { width: 420 },
});
