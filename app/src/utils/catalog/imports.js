/** Returns how many items an import with these `counts` writes. */
export function countWrites(counts) {
  return counts.new + counts.changed;
}

/** `fields` holds the field of each column. Moves `field` to `columnIndex`, or unmaps it if that is -1. */
export function assignColumn(fields, field, columnIndex) {
  return fields.map((currentField, index) => {
    if (index === columnIndex) return field;
    return currentField === field ? null : currentField;
  });
}
