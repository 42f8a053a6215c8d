import Toast from 'react-native-toast-message';

export function showErrorToast(message) {
  Toast.show({ type: 'error', text1: message });
}
