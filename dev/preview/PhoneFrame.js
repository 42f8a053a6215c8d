import './nativeControls.css';

import { StyleSheet, View } from 'react-native';

/** Limits the preview to the size of a large phone in a wider browser window. */
export function PhoneFrame({ children }) {
  return (
    <View style={styles.backdrop}>
      <View style={styles.frame}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: '#1F2937' },
  frame: { flex: 1, width: '100%', maxWidth: 430, maxHeight: 932, overflow: 'hidden' },
});
