import { useState } from 'react';

/**
 * Splits rows that are all in memory into pages.
 * @param {object[]} rows
 * @param {number} [pageSize] Without it, all rows form one page.
 * @param {any} [resetKey] A change returns to the first page.
 * @returns {{ pageRows: object[], paging?: object }} `paging` holds the props of Pagination.
 */
const usePagedRows = (rows, pageSize, resetKey) => {
  const [position, setPosition] = useState({ pageIndex: 0, resetKey });
  if (position.resetKey !== resetKey) {
    setPosition({ pageIndex: 0, resetKey });
  }
  if (!pageSize || rows.length <= pageSize) {
    return { pageRows: rows };
  }
  const pageIndex = Math.min(
    position.pageIndex,
    Math.ceil(rows.length / pageSize) - 1,
  );

  return {
    pageRows: rows.slice(pageIndex * pageSize, (pageIndex + 1) * pageSize),
    paging: {
      pageIndex,
      pageSize,
      totalCount: rows.length,
      onPageChange: newIndex => setPosition({ pageIndex: newIndex, resetKey }),
    },
  };
};

export default usePagedRows;
