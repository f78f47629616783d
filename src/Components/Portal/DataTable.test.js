import { fireEvent, screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../../dev/testing/renderWithProviders';
import { AppError } from '../../Core/errors';
import DataTable from './DataTable';

const ROWS = ['Anna', 'Ben', 'Cem', 'Dora', 'Emre'].map(name => ({
  id: name,
  name,
}));

const createTable = props => (
  <DataTable
    label="People"
    columns={[{ key: 'name', title: 'Name' }]}
    rows={ROWS}
    pageSize={2}
    {...props}
  />
);
const renderTable = props =>
  renderWithProviders(createTable(props), { kind: 'portal' });
const openNextPage = () =>
  fireEvent.press(screen.getByRole('button', { name: 'Next page' }));

describe('DataTable', () => {
  test('pages its rows', async () => {
    await renderTable();
    openNextPage();

    expect(screen.getByText('3–4 of 5')).toBeOnTheScreen();
    expect(screen.getByText('Cem')).toBeOnTheScreen();
    expect(screen.queryByText('Ben')).toBeNull();
  });

  test('shows the last page when the current one no longer exists', async () => {
    await renderTable();
    openNextPage();
    openNextPage();
    screen.rerender(createTable({ rows: ROWS.slice(0, 4) }));

    expect(screen.getByText('Page 2 of 2')).toBeOnTheScreen();
  });

  test('returns to the first page when pageResetKey changes', async () => {
    await renderTable({ pageResetKey: '' });
    openNextPage();
    screen.rerender(createTable({ pageResetKey: 'a' }));

    expect(screen.getByText('Page 1 of 3')).toBeOnTheScreen();
  });

  test('selects the whole page and keeps the selection of other pages', async () => {
    const onSelectionChange = jest.fn();
    await renderTable({
      selectedIds: new Set(['Anna', 'Emre']),
      onSelectionChange,
    });
    const checkbox = screen.getByRole('checkbox', {
      name: 'Select all on this page',
    });
    expect(checkbox).toBePartiallyChecked();
    fireEvent.press(checkbox);

    expect(onSelectionChange).toHaveBeenCalledWith(
      new Set(['Anna', 'Ben', 'Emre']),
    );
  });

  test('keeps its rows visible when a reload fails', async () => {
    await renderTable({ error: new AppError('no_connection') });

    expect(screen.getByText(/^No connection/)).toBeOnTheScreen();
    expect(screen.getByText('Anna')).toBeOnTheScreen();
  });
});
