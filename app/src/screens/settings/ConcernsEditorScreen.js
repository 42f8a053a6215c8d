export function ConcernsEditorScreen() {
  return null;
}
