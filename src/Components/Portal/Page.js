import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import useDocumentTitle from '../../Hooks/useDocumentTitle';
import { makeStyles } from '../../Themes';
import IconButton from '../IconButton';
import Text from '../Text';

/**
 * The frame of a portal screen: heading, actions, content and an `aside` such
 * as a Drawer. Without `isScrollable` the children share the remaining height.
 */
const Page = ({
  title,
  subtitle,
  actions,
  onBack,
  isScrollable = true,
  aside,
  children,
  style,
}) => {
  const { t } = useTranslation('common');
  const styles = useStyles();
  useDocumentTitle(title);

  return (
    <View style={[styles.page, style]}>
      <ScrollView
        style={styles.scroller}
        contentContainerStyle={[
          styles.content,
          !isScrollable && styles.fixedContent,
        ]}
      >
        <View style={styles.header}>
          {onBack && (
            <IconButton
              icon="arrow-left"
              variant="outline"
              label={t('back')}
              onPress={onBack}
            />
          )}
          <View style={styles.heading}>
            <Text variant="headline" headingLevel={1} numberOfLines={2}>
              {title}
            </Text>
            {Boolean(subtitle) && (
              <Text variant="bodySmall" color="textSecondary">
                {subtitle}
              </Text>
            )}
          </View>
          {actions && <View style={styles.actions}>{actions}</View>}
        </View>
        {children}
      </ScrollView>
      {aside}
    </View>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  page: { flex: 1, flexDirection: 'row' },
  scroller: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    padding: spacing.xl,
    paddingTop: 18,
  },
  fixedContent: { height: '100%', minHeight: 520 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
  },
  heading: { flexGrow: 1, flexShrink: 1, flexBasis: 220 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
  },
}));

export default Page;
