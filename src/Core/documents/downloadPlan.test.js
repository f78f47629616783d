import { planDownloads } from './downloadPlan';

const createFile = (id, sizeBytes) => ({ id, sizeBytes, blobId: `${id}-new` });

const createCopy = (fileId, sizeBytes, overrides) => ({
  [fileId]: {
    fileId,
    sizeBytes,
    blobId: `${fileId}-new`,
    isPinned: false,
    ...overrides,
  },
});

const planIds = (...parameters) => {
  const { evictedFileIds, pendingFiles } = planDownloads(...parameters);
  return { evicted: evictedFileIds, pending: pendingFiles.map(({ id }) => id) };
};

const FILES = [
  createFile('large', 60),
  createFile('small', 10),
  createFile('medium', 40),
];

test('downloads the smallest files that fit under the cap', () => {
  expect(planIds(FILES, {}, 100)).toEqual({
    evicted: [],
    pending: ['small', 'medium'],
  });
});

test('refreshes an outdated copy before new files', () => {
  const copies = createCopy('large', 50, { blobId: 'old' });
  expect(planIds(FILES, copies, 100).pending).toEqual(['large', 'small']);
});

test('evicts the largest copy above the cap and does not download it again', () => {
  const copies = { ...createCopy('large', 60), ...createCopy('small', 10) };
  expect(planIds(FILES, copies, 50)).toEqual({
    evicted: ['large'],
    pending: ['medium'],
  });
});

test('keeps and refreshes a pinned copy even with automatic downloads off', () => {
  const copies = createCopy('large', 50, { blobId: 'old', isPinned: true });
  expect(planIds(FILES, copies, 0)).toEqual({
    evicted: [],
    pending: ['large'],
  });
});
