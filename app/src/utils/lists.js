export function replaceAtIndex(list, index, value) {
  return list.map((element, elementIndex) => (elementIndex === index ? value : element));
}

export function removeAtIndex(list, index) {
  return list.filter((_, elementIndex) => elementIndex !== index);
}

export function swapElements(list, firstIndex, secondIndex) {
  return replaceAtIndex(replaceAtIndex(list, firstIndex, list[secondIndex]), secondIndex, list[firstIndex]);
}
