import { useState } from 'react';
import { useController } from 'react-hook-form';

import { removeAtIndex, replaceAtIndex } from '../../utils/lists';

/**
 * The list field `name` of `form`, whose entries are edited one at a time in a sheet.
 * `draft` is the entry being edited, or null. `sheetProps` holds the sheet's onConfirm, onRemove and onClose.
 */
export function useListField(form, name) {
  const {
    field: { value: entries, onChange },
  } = useController({ control: form.control, name });
  const [edit, setEdit] = useState(null);
  const isNewEntry = edit?.index === undefined;

  function commitEntries(newEntries) {
    onChange(newEntries);
    setEdit(null);
  }

  return {
    entries,
    canAddEntry: entries.length < form.rulesByField[name].maxItems,
    draft: edit?.draft ?? null,
    addEntry: (draft) => setEdit({ draft }),
    editEntry: (index) => setEdit({ draft: entries[index], index }),
    sheetProps: {
      onConfirm: (entry) =>
        commitEntries(isNewEntry ? [...entries, entry] : replaceAtIndex(entries, edit.index, entry)),
      onRemove: isNewEntry ? undefined : () => commitEntries(removeAtIndex(entries, edit.index)),
      onClose: () => setEdit(null),
    },
  };
}
