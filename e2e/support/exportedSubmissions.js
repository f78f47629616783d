import { expect } from '@playwright/test';
import { readCsvRecords, readZipEntries } from '../../dev/testing/readExports';
import { captureDownload } from './downloads';
import { getButton, selectOption } from './formEditor';

/** Opens the submissions of one form, and returns the rows of the list. */
export const openFormSubmissions = async (portal, formName) => {
  await portal
    .getByRole('navigation')
    .getByRole('link', { name: 'Submissions' })
    .click();
  await selectOption(portal, 'Form', formName);
  const rows = portal
    .getByRole('table', { name: 'Submissions', exact: true })
    .getByRole('row');
  await expect(rows.nth(1)).toBeVisible();
  return rows;
};

/** Exports a form that has one table. Resolves to the records of both CSV files. */
export const exportFormAsCsv = async (portal, formName) => {
  await openFormSubmissions(portal, formName);
  const { bytes } = await captureDownload(portal, () =>
    getButton(portal, 'Export CSV').click(),
  );
  const { [`${formName}.csv`]: formFile, ...tableFiles } =
    readZipEntries(bytes);
  return {
    submissions: readCsvRecords(formFile),
    tableRows: readCsvRecords(Object.values(tableFiles)[0]),
  };
};
