import { useState } from 'react';
import { MAX_BULK_ENTRY_COUNT } from '../../../../domain/intake/contracts';
import type { IntakeEntry } from '../../../../domain/intake/IntakeEntry';

/** Selects among the live `entries`, so one that leaves the list leaves the selection too. */
export function useEntrySelection(entries: readonly IntakeEntry[]) {
  // Null outside selection mode.
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  const selectedEntries = entries.filter(({ id }) => selectedIds?.includes(id));
  const selectEntries = (nextEntries: readonly IntakeEntry[]) =>
    setSelectedIds(
      nextEntries.slice(0, MAX_BULK_ENTRY_COUNT).map(({ id }) => id),
    );
  return {
    isSelecting: selectedIds !== null,
    selectedEntries,
    startSelection: () => selectEntries([]),
    selectAll: () => selectEntries(entries),
    endSelection: () => setSelectedIds(null),
    toggleEntry: (entry: IntakeEntry) =>
      selectEntries(
        selectedEntries.includes(entry)
          ? selectedEntries.filter(selected => selected !== entry)
          : [...selectedEntries, entry],
      ),
  };
}
