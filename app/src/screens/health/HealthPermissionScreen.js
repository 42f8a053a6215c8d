export function HealthPermissionScreen() {
  return null;
}
