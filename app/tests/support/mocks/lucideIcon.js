/** Replaces every icon. No test inspects their shapes, which are a large part of each render. */
export default function LucideIcon() {
  return null;
}
