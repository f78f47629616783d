import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { exportSubmissions } from '../../../Controllers/export';

/**
 * Runs the export of `request`, which is `{ format, filter, isFinalOnly, submissions? }`,
 * and returns `{ progress?, tally?, error? }`. Another `request` object starts
 * anew, and unmounting cancels.
 */
const useExport = request => {
  const dispatch = useDispatch();
  const { t, i18n } = useTranslation();
  const locale = i18n.language;
  const [job, setJob] = useState({});

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const updateJob = state => !signal.aborted && setJob({ request, ...state });
    const onProgress = progress => updateJob({ progress });
    const options = { ...request, t, locale, signal, onProgress };

    dispatch(exportSubmissions(request.format, options)).then(
      tally => updateJob({ tally }),
      error => updateJob({ error }),
    );
    return () => controller.abort();
  }, [dispatch, request, t, locale]);

  return job.request === request ? job : {};
};

export default useExport;
