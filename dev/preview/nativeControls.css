/* Makes the browser's controls look like a phone's. */

input {
  min-width: 0;
  outline: none;
}

/* react-native-web ignores thumbColor while a Switch is on. */
div:has(+ input[role='switch']) {
  background-color: white !important;
}
