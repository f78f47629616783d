import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { exportSubmissions } from '../../../Controllers/export';

/**
 * Runs one export at a time. `job` is null or `{ request, progress?, tally?,
 * error? }`, where a request is `{ format, filter, isFinalOnly, submissions? }`.
 * `closeExport` and leaving the screen cancel a running export.
 */
const useExport = () => {
  const dispatch = useDispatch();
  const { t, i18n } = useTranslation();
  const [job, setJob] = useState(null);
  const controllerRef = useRef(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  const closeExport = () => {
    controllerRef.current?.abort();
    setJob(null);
  };

  const startExport = request => {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const updateJob = state => !signal.aborted && setJob({ request, ...state });
    const onProgress = progress => updateJob({ progress });
    const options = {
      ...request,
      t,
      locale: i18n.language,
      signal,
      onProgress,
    };

    updateJob({});
    dispatch(exportSubmissions(request.format, options)).then(
      tally => updateJob({ tally }),
      error => updateJob({ error }),
    );
  };

  return { job, startExport, closeExport };
};

export default useExport;
