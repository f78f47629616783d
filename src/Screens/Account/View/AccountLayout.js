import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Logo from '../../../Components/Logo';
import Text from '../../../Components/Text';
import TouchDensity from '../../../Components/TouchDensity';
import { usePlatform } from '../../../Context/PlatformContext';
import { makeStyles } from '../../../Themes';

/** The blue page of the screens before unlocking: the brand, then `children`. */
const AccountLayout = ({ hasLargeBrand, children }) => {
  const { t } = useTranslation('account');
  const { KeyboardContainer } = usePlatform().components;
  const insets = useSafeAreaInsets();
  const styles = useStyles();

  return (
    <TouchDensity>
      <View
        role="main"
        style={[
          styles.page,
          {
            paddingTop: insets.top,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          },
        ]}
      >
        <KeyboardContainer
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.scrollerContent}
        >
          <View style={[styles.content, { marginBottom: insets.bottom }]}>
            <View style={hasLargeBrand ? styles.largeBrand : styles.brand}>
              <Logo isInverse size={hasLargeBrand ? 80 : 48} />
              <Text
                variant="display"
                color="onHeader"
                maxFontSizeMultiplier={1.3}
              >
                Sealsheet
              </Text>
              {hasLargeBrand && (
                <Text color="onHeaderSecondary" align="center">
                  {t('tagline')}
                </Text>
              )}
            </View>
            {children}
          </View>
        </KeyboardContainer>
      </View>
    </TouchDensity>
  );
};

const useStyles = makeStyles(({ colors, spacing }) => ({
  page: { flex: 1, backgroundColor: colors.header },
  scrollerContent: { flexGrow: 1, justifyContent: 'center' },
  content: {
    alignItems: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  largeBrand: {
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: spacing.sm,
  },
}));

export default AccountLayout;
