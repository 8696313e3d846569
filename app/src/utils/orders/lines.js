/** Returns the lines of `order` that were not removed as missing. */
export function listActiveLines(order) {
  return order.lines.filter((line) => !line.isRemoved);
}
