/** Returns one line of counts for each record kind in a result of publishCatalog. */
export function formatChangeCounts(changes) {
  return Object.entries(changes)
    .map(
      ([kind, { added, changed, unchanged }]) =>
        `${kind}: ${added.length} added, ${changed.length} changed, ${unchanged.length} unchanged`,
    )
    .join('\n');
}

/** Returns one line for each record that a result of publishCatalog adds or changes. */
export function listChangeLines(changes) {
  return Object.entries(changes).flatMap(([kind, { added, changed }]) => [
    ...added.map((id) => `add     ${kind}  ${id}`),
    ...changed.map((id) => `change  ${kind}  ${id}`),
  ]);
}
