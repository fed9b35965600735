import { renderHook, waitFor } from '@testing-library/react-native';
import { StrictMode } from 'react';
import { useLoadedValue } from './useLoadedValue';

function closeConnection(connection) {
  connection.isOpen = false;
}

it('loads a new value when effects run again, as after Fast Refresh', async () => {
  const openConnection = jest.fn(async () => ({ isOpen: true }));

  const { result } = renderHook(() => useLoadedValue(openConnection, closeConnection), {
    wrapper: StrictMode,
  });

  await waitFor(() => expect(result.current).toEqual({ isOpen: true }));
  expect(openConnection).toHaveBeenCalledTimes(2);
});

it('releases a value that loads after the unmount', async () => {
  const connection = { isOpen: true };
  const { unmount } = renderHook(() => useLoadedValue(async () => connection, closeConnection));

  unmount();

  await waitFor(() => expect(connection.isOpen).toBe(false));
});
