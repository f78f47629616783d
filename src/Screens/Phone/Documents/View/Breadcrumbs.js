import { Fragment, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import Icon from '../../../../Components/Icon';
import Text from '../../../../Components/Text';
import Touchable from '../../../../Components/Touchable';
import { getFolderPath } from '../../../../Core/documents/folderTree';
import useRecordName from '../../../../Hooks/useRecordName';
import { makeStyles } from '../../../../Themes';

/** The path of the opened folder, scrolled to its end. */
const Breadcrumbs = ({ node, onOpen }) => {
  const { t } = useTranslation('documents');
  const getName = useRecordName();
  const styles = useStyles();
  const scrollRef = useRef(null);
  const ancestors = getFolderPath(node).map(({ parent }) => parent);

  return (
    <View style={styles.bar}>
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={() =>
          scrollRef.current.scrollToEnd({ animated: false })
        }
        contentContainerStyle={styles.path}
      >
        {ancestors.map(({ id, folder }) => (
          <Fragment key={id}>
            <Touchable onPress={() => onOpen(id)} style={styles.link}>
              {!folder && (
                <Icon name="home-outline" size={20} color="primary" />
              )}
              <Text
                variant="bodyStrong"
                color="primary"
                numberOfLines={1}
                style={styles.name}
              >
                {folder ? getName(folder) : t('common:all')}
              </Text>
            </Touchable>
            <Icon name="chevron-right" size={18} />
          </Fragment>
        ))}
        <Text
          variant="bodyStrong"
          headingLevel={2}
          numberOfLines={1}
          style={[styles.name, styles.current]}
        >
          {getName(node.folder)}
        </Text>
      </ScrollView>
    </View>
  );
};

const useStyles = makeStyles(({ colors, spacing, sizes }) => ({
  bar: {
    backgroundColor: colors.card,
    borderBottomWidth: sizes.borderWidth,
    borderColor: colors.border,
  },
  path: { alignItems: 'center', paddingHorizontal: spacing.md },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: sizes.minTouchTarget,
    minHeight: sizes.minTouchTarget,
    paddingHorizontal: spacing.xs,
  },
  name: { maxWidth: 220 },
  current: { marginHorizontal: spacing.xs },
}));

export default Breadcrumbs;
