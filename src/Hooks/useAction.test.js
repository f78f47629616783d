import { act } from '@testing-library/react-native';
import { renderHookWithProviders } from '../../dev/testing/renderWithProviders';
import { AppError } from '../Core/errors';
import useAction from './useAction';

describe('useAction', () => {
  test('ignores a second run while the first is pending', async () => {
    const action = jest.fn(async () => 'stored');
    const hook = await renderHookWithProviders(() => useAction(action));
    const results = await act(() =>
      Promise.all([hook.current.run(), hook.current.run()]),
    );

    expect(results).toEqual([
      { isSuccess: true, value: 'stored' },
      { isSuccess: false },
    ]);
    expect(action).toHaveBeenCalledTimes(1);
  });

  test('keeps a failure until the next run', async () => {
    const error = new AppError('no_connection');
    const action = jest.fn().mockRejectedValueOnce(error);
    const hook = await renderHookWithProviders(() => useAction(action));

    await act(() => hook.current.run());
    expect(hook.current).toMatchObject({ isPending: false, error });
    await act(() => hook.current.run());
    expect(hook.current.error).toBeNull();
  });

  test('does not report a cancellation as an error', async () => {
    const hook = await renderHookWithProviders(() =>
      useAction(() => Promise.reject(new AppError('cancelled'))),
    );
    await act(() => hook.current.run());

    expect(hook.current.error).toBeNull();
  });
});
