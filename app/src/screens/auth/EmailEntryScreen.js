export function EmailEntryScreen() {
  return null;
}
