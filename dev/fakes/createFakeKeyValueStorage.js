/** @returns {import('../../src/Platform/types').KeyValueStorage} */
export const createFakeKeyValueStorage = (items, onChange) => ({
  getItem: async key => items.get(key) ?? null,
  setItem: async (key, value) => {
    items.set(key, value);
    await onChange();
  },
  removeItem: async key => {
    items.delete(key);
    await onChange();
  },
});
