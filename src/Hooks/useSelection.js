import { useCallback, useState } from 'react';

const getIds = items => new Set(items.map(item => item.id));

/** The checked review `items`, which must not change while the caller is mounted. */
export function useSelection(items) {
  const [selectedIds, setSelectedIds] = useState(() =>
    getIds(items.filter(item => item.isPreselected)),
  );
  // Overwriting a secret takes a tap on its own row.
  const bulkItems = items.filter(
    item => item.isSelectable && item.overwriteCount === 0,
  );

  const toggleItem = useCallback(
    id =>
      setSelectedIds(current => {
        const next = new Set(current);
        if (!next.delete(id)) {
          next.add(id);
        }
        return next;
      }),
    [],
  );

  return {
    selectedIds,
    selectedItems: items.filter(item => selectedIds.has(item.id)),
    hasBulkItems: bulkItems.length > 0,
    isAllSelected: bulkItems.every(item => selectedIds.has(item.id)),
    toggleItem,
    selectAll: () =>
      setSelectedIds(new Set([...selectedIds, ...getIds(bulkItems)])),
    selectNone: () => setSelectedIds(new Set()),
  };
}
