import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { readTenantKey } from '../../Controllers/session';
import useAccountForm from './useAccountForm';

/** Returns the password `form`, and `tenantKey` once the server has accepted the password. */
const useTenantKeyDisplay = () => {
  const dispatch = useDispatch();
  const [tenantKey, setTenantKey] = useState(null);
  const form = useAccountForm({ password: 'password' }, async ({ password }) =>
    setTenantKey(await dispatch(readTenantKey({ password }))),
  );

  return { form, tenantKey };
};

export default useTenantKeyDisplay;
