import Toast from 'react-native-toast-message';

export function showErrorToast(message) {
  Toast.show({ type: 'error', text1: message });
}

export function showInfoToast(message, detail) {
  Toast.show({ type: 'info', text1: message, text2: detail });
}

export function showSuccessToast(message, detail) {
  Toast.show({ type: 'success', text1: message, text2: detail });
}
