import {
  useCallback,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useReducer,
  useRef,
} from 'react';
import { useTranslation } from 'react-i18next';
import useConfirm from '../../../Hooks/useConfirm';

/**
 * Returns the descriptor of the screen to show. While a screen blocks leaving,
 * it stays mounted until the user has answered; staying restores the previous
 * navigation state. React Navigation's `beforeRemove` cannot do this, because
 * a push or the browser's forward button removes no screen.
 */
const useGuardedDescriptor = ({ state, descriptors, navigation }) => {
  const { t } = useTranslation('common');
  const confirm = useConfirm();
  const [, requestRender] = useReducer(renderCount => renderCount + 1, 0);
  const focusedDescriptor = descriptors[state.routes[state.index].key];
  const isBlockedRef = useRef(false);
  const shownRef = useRef({ state, descriptor: focusedDescriptor });
  const isHeld =
    isBlockedRef.current &&
    shownRef.current.descriptor.route.key !== focusedDescriptor.route.key;

  const setIsBlocked = useCallback(isBlocked => {
    isBlockedRef.current = isBlocked;
  }, []);

  useLayoutEffect(() => {
    if (!isHeld) {
      shownRef.current = { state, descriptor: focusedDescriptor };
    }
  });

  const confirmLeave = useEffectEvent(async () => {
    const isConfirmed = await confirm({
      title: t('leave.title'),
      message: t('leave.message'),
      confirmTitle: t('leave.confirm'),
      cancelTitle: t('leave.cancel'),
      isDanger: true,
    });
    if (isConfirmed) {
      setIsBlocked(false);
      requestRender();
    } else {
      navigation.reset(shownRef.current.state);
    }
  });

  useEffect(() => {
    if (isHeld) {
      confirmLeave();
    }
  }, [isHeld]);

  useEffect(() => {
    const handleBeforeUnload = event => {
      if (isBlockedRef.current) {
        event.preventDefault();
      }
    };
    window.addEventListener('beforeunload', handleBeforeUnload);
    return () => window.removeEventListener('beforeunload', handleBeforeUnload);
  }, []);

  return {
    descriptor: isHeld ? shownRef.current.descriptor : focusedDescriptor,
    setIsBlocked,
  };
};

export default useGuardedDescriptor;
