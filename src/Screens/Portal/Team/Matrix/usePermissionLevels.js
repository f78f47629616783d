import { useCallback, useRef, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import {
  loadPermissionLevels,
  setPermission,
} from '../../../../Controllers/team/permissions';
import { getPermissionKey } from '../../../../Core/team/permissionMatrix';
import useLoader from '../../../../Hooks/useLoader';
import useToast from '../../../../Hooks/useToast';
import { selectNotificationCount } from '../../../../Redux/selectors';

/**
 * Loads the levels of all groups and keeps them current. A change shows at once, is
 * sent after the changes before it, and is withdrawn with a toast if the server refuses it.
 * `saveStatus` is null, 'saving', 'saved' or 'failed'.
 */
const usePermissionLevels = () => {
  const dispatch = useDispatch();
  const { showErrorToast } = useToast();
  const queueRef = useRef(Promise.resolve());
  const [pendingChanges, setPendingChanges] = useState([]);
  const [outcome, setOutcome] = useState(null);
  const {
    data: levels,
    setData: setLevels,
    ...loader
  } = useLoader(
    useCallback(() => dispatch(loadPermissionLevels()), [dispatch]),
    useSelector(selectNotificationCount),
  );

  const getLevel = permissionKey => {
    const change = pendingChanges.findLast(({ key }) => key === permissionKey);
    return change ? change.level : levels.get(permissionKey) ?? null;
  };

  const changeLevel = useCallback(
    permission => {
      const change = {
        key: getPermissionKey(permission),
        level: permission.level,
      };
      setPendingChanges(changes => [...changes, change]);
      setOutcome('saved');
      queueRef.current = queueRef.current.then(async () => {
        try {
          await dispatch(setPermission(permission));
          setLevels(current => new Map(current).set(change.key, change.level));
        } catch (error) {
          setOutcome('failed');
          showErrorToast(error);
        }
        setPendingChanges(changes => changes.filter(other => other !== change));
      });
    },
    [dispatch, setLevels, showErrorToast],
  );

  return {
    ...loader,
    // A failed reload keeps the matrix; the next notification reloads it.
    error: levels ? null : loader.error,
    getLevel,
    changeLevel,
    saveStatus: pendingChanges.length > 0 ? 'saving' : outcome,
  };
};

export default usePermissionLevels;
