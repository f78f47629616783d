import { useDispatch, useSelector } from 'react-redux';
import { usePlatform } from '../../Context/PlatformContext';
import { signOut, unlock } from '../../Controllers/session';
import useAction from '../../Hooks/useAction';
import { selectTenant } from '../../Redux/selectors';
import BrowserKeyUnlock from './View/BrowserKeyUnlock';
import DeviceKeyUnlock from './View/DeviceKeyUnlock';

const KeyUnlockScreen = () => {
  const dispatch = useDispatch();
  const tenantName = useSelector(state => selectTenant(state)?.name);
  const signingOut = useAction(() => dispatch(signOut()), {
    isErrorToasted: true,
  });
  const KeyUnlock =
    usePlatform().kind === 'phone' ? DeviceKeyUnlock : BrowserKeyUnlock;

  return (
    <KeyUnlock
      tenantName={tenantName}
      onUnlock={request => dispatch(unlock(request))}
      onSignOut={signingOut.run}
    />
  );
};

export default KeyUnlockScreen;
