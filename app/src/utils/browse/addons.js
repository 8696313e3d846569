export const listSelectedOptions = (group, optionIds) =>
  group.options.filter((option) => optionIds.includes(option.id));

export const isGroupIncomplete = (group, optionIds) =>
  listSelectedOptions(group, optionIds).length < group.min;

/** Returns `optionIds` after a press on `option`. In a single-choice group it replaces the previous choice. */
export function toggleOption(optionIds, group, option) {
  if (optionIds.includes(option.id)) {
    const isRequiredSingleChoice = group.min === 1 && group.max === 1;
    return isRequiredSingleChoice ? optionIds : optionIds.filter((id) => id !== option.id);
  }
  const replacedIds = group.max === 1 ? group.options.map(({ id }) => id) : [];
  return [...optionIds.filter((id) => !replacedIds.includes(id)), option.id];
}
