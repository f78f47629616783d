import { useTranslation } from 'react-i18next';
import StatusPill from '../../../../Components/StatusPill';

const TONES = { draft: 'neutral', published: 'success', archived: 'warning' };

const FormStatusPill = ({ status }) => {
  const { t } = useTranslation('editor');
  return <StatusPill tone={TONES[status]} label={t(`status.${status}`)} />;
};

export default FormStatusPill;
