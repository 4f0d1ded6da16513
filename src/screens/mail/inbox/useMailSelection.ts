import { useState } from 'react';
import { MAX_BULK_ITEM_COUNT } from '../../../../domain/mail/contracts';
import type { MailSummary } from '../../../../domain/mail/MailSummary';

/** The rows chosen for a bulk move, each at the version that the user saw when choosing it. */
export function useMailSelection() {
  // Null outside selection mode.
  const [rows, setRows] = useState<MailSummary[] | null>(null);
  const selectedRows = rows ?? [];
  const isSelected = (row: MailSummary) =>
    selectedRows.some(({ id }) => id === row.id);
  const selectRows = (nextRows: readonly MailSummary[]) =>
    setRows(nextRows.slice(0, MAX_BULK_ITEM_COUNT));
  return {
    isSelecting: rows !== null,
    selectedRows,
    isSelected,
    selectRows,
    toggleRow: (row: MailSummary) =>
      selectRows(
        isSelected(row)
          ? selectedRows.filter(({ id }) => id !== row.id)
          : [...selectedRows, row],
      ),
    endSelection: () => setRows(null),
  };
}

export type MailSelection = ReturnType<typeof useMailSelection>;
