import { fireEvent, screen, waitFor } from '@testing-library/react-native';

/** Waits until a Modal is hidden, and reports its dismissal as iOS does. */
export const reportModalDismissal = async () => {
  const modal = await waitFor(() =>
    screen.UNSAFE_getByProps({ visible: false, transparent: true }),
  );
  fireEvent(modal, 'dismiss');
};
