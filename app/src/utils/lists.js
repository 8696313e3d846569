export function replaceAtIndex(list, index, value) {
  return list.map((element, elementIndex) => (elementIndex === index ? value : element));
}

export function removeAtIndex(list, index) {
  return list.filter((_, elementIndex) => elementIndex !== index);
}

export function swapElements(list, firstIndex, secondIndex) {
  return replaceAtIndex(replaceAtIndex(list, firstIndex, list[secondIndex]), secondIndex, list[firstIndex]);
}

/** Returns `list` without `value` if it has it, otherwise with `value` at its end. */
export function toggleElement(list, value) {
  return list.includes(value) ? list.filter((element) => element !== value) : [...list, value];
}
