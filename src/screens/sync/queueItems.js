function buildSection(section, entries) {
  const heading = {
    id: section,
    type: 'heading',
    section,
    count: entries.length,
  };
  const entryItems = entries.map((entry, index) => ({
    id: entry.id,
    type: section,
    entry,
    isFirst: index === 0,
    isLast: index === entries.length - 1,
  }));
  return entries.length > 0 ? [heading, ...entryItems] : [];
}

/** Returns the list's items: a heading, then the entries, for each section that has any. */
export function buildQueueItems({
  failedEntries,
  conflictEntries,
  pendingEntries,
}) {
  return [
    ...buildSection('failed', failedEntries),
    ...buildSection('conflict', conflictEntries),
    ...buildSection('pending', pendingEntries),
  ];
}
