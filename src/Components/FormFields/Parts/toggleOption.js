/** Returns the selection after a tap on `option`, in the order of `options`. */
export const toggleOption = ({
  options,
  selectedOptions,
  option,
  isMultiple,
}) => {
  if (selectedOptions.includes(option)) {
    return selectedOptions.filter(selected => selected !== option);
  }
  if (!isMultiple) {
    return [option];
  }
  const selection = new Set([...selectedOptions, option]);
  return options.filter(candidate => selection.has(candidate));
};
