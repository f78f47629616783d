import { useCallback, useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { loadTeam } from '../../../Controllers/team/loadTeam';
import useLoader from '../../../Hooks/useLoader';
import { selectNotificationCount } from '../../../Redux/selectors';

const DELIVERY_POLL_INTERVAL_MS = 3000;

/** Loads users, groups and invitations as `useLoader` does, and keeps them current. */
const useTeam = () => {
  const dispatch = useDispatch();
  const notificationCount = useSelector(selectNotificationCount);
  const team = useLoader(
    useCallback(() => dispatch(loadTeam()), [dispatch]),
    notificationCount,
  );
  const { data, reload } = team;

  // The server sends no notification when a mail has been delivered.
  useEffect(() => {
    const isDelivering = data?.invitations.some(
      invitation => invitation.deliveryState === 'pending',
    );
    const timer = isDelivering
      ? setTimeout(reload, DELIVERY_POLL_INTERVAL_MS)
      : undefined;
    return () => clearTimeout(timer);
  }, [data, reload]);

  return team;
};

export default useTeam;
