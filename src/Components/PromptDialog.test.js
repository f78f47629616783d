import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../dev/testing/renderWithProviders';
import { AppError } from '../Core/errors';
import PromptDialog from './PromptDialog';

const submitText = async (text, onSubmit) => {
  const onClose = jest.fn();
  await renderWithProviders(
    <PromptDialog
      title="New folder"
      label="Name"
      onSubmit={onSubmit}
      onClose={onClose}
    />,
  );
  fireEvent.changeText(screen.getByLabelText('Name'), text);
  await act(async () =>
    fireEvent.press(screen.getByRole('button', { name: 'Save' })),
  );
  return onClose;
};

describe('PromptDialog', () => {
  test('submits the trimmed text and closes', async () => {
    const onSubmit = jest.fn();
    const onClose = await submitText(' Manuals ', onSubmit);

    expect(onClose).toHaveBeenCalled();
    expect(onSubmit).toHaveBeenCalledWith('Manuals');
  });

  test('refuses blank text', async () => {
    const onSubmit = jest.fn();
    await submitText('  ', onSubmit);

    expect(await screen.findByText('Fill in this field.')).toBeOnTheScreen();
    expect(onSubmit).not.toHaveBeenCalled();
  });

  test('shows a failure and keeps the text', async () => {
    const onClose = await submitText('Manuals', () =>
      Promise.reject(new AppError('name_taken')),
    );

    expect(await screen.findByText(/already in use/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Manuals');
    expect(onClose).not.toHaveBeenCalled();
  });
});
