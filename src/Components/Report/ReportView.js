import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createReportBlocks } from '../../Core/export/reportBlocks';
import { makeStyles } from '../../Themes';
import SectionBand from '../SectionBand';
import AnswerGrid from './AnswerGrid';
import AttachmentBlock from './AttachmentBlock';
import CorrectionBlock from './CorrectionBlock';
import TableBlock from './TableBlock';

const ReportBlock = ({ block, loadAttachmentUri }) => {
  switch (block.type) {
    case 'section':
      return <SectionBand title={block.label} />;
    case 'note':
      return <AnswerGrid answers={[{ ...block, isWide: true }]} />;
    case 'answers':
      return <AnswerGrid answers={block.answers} />;
    case 'correction':
      return <CorrectionBlock block={block} />;
    case 'table':
      return <TableBlock block={block} loadAttachmentUri={loadAttachmentUri} />;
    default:
      return (
        <AttachmentBlock block={block} loadAttachmentUri={loadAttachmentUri} />
      );
  }
};

/**
 * Shows submitted values, read-only, in the layout of their form version.
 * `loadAttachmentUri(attachment)` resolves to an image URI; memoise it.
 */
const ReportView = ({ schema, values, correction, loadAttachmentUri }) => {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  const blocks = useMemo(
    () =>
      createReportBlocks(
        schema,
        { values, correction },
        { t, locale: i18n.language, includeInternal: true },
      ),
    [schema, values, correction, t, i18n.language],
  );

  return (
    <View style={styles.report}>
      {blocks.map(block => (
        <ReportBlock
          key={block.id}
          block={block}
          loadAttachmentUri={loadAttachmentUri}
        />
      ))}
    </View>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  report: { gap: spacing.lg },
}));

export default ReportView;
