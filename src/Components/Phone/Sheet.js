import { useEffect, useImperativeHandle, useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ActionSheet, { ScrollView } from 'react-native-actions-sheet';
import useModalDismissal from '../../Hooks/useModalDismissal';
import { makeStyles, useTheme } from '../../Themes';
import IconButton from '../IconButton';
import Text from '../Text';
import { contentColumn } from './contentColumn';
import { MAX_TITLE_FONT_SCALE } from './Header';
import Overlay from './Overlay';
import useFocusedInputReveal from './useFocusedInputReveal';

const BACKDROP_PROPS = { accessible: false, tabIndex: -1 };

/**
 * A bottom sheet that is open while it is mounted.
 *
 * `ref.current.close(afterClose)` slides it out, then calls `onClose` and `afterClose`.
 * Open dialogs and system pickers from `afterClose`, because iOS presents one modal per parent.
 * With `isScrollable={false}`, scroll with the FlatList of react-native-actions-sheet.
 * While `isLocked`, the user cannot close it.
 */
const Sheet = ({
  ref,
  scrollViewRef,
  title,
  subtitle,
  subtitleColor = 'textSecondary',
  onClose,
  headerAction,
  footer,
  isLocked = false,
  isScrollable = true,
  isFullHeight = false,
  children,
}) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const actionSheetRef = useRef(null);
  const afterCloseRef = useRef(null);
  const { dismissModal, modalProps } = useModalDismissal();
  const defaultScrollViewRef = useRef(null);
  const contentScrollViewRef = scrollViewRef ?? defaultScrollViewRef;
  const revealFocusedInput = useFocusedInputReveal(contentScrollViewRef);

  // The library's drag gesture keeps the `onClose` property of its first render.
  const onCloseRef = useRef(onClose);
  useLayoutEffect(() => {
    onCloseRef.current = onClose;
  });

  const close = afterClose => {
    afterCloseRef.current = afterClose;
    actionSheetRef.current.hide();
  };
  useImperativeHandle(ref, () => ({ close }));

  useEffect(() => {
    actionSheetRef.current.show();
  }, []);

  const finishClosing = () => {
    onCloseRef.current();
    afterCloseRef.current?.();
  };

  return (
    <Overlay
      label={title}
      onRequestClose={() => !isLocked && close()}
      {...modalProps}
    >
      <ActionSheet
        ref={actionSheetRef}
        isModal={false}
        closeOnPressBack={false}
        closeOnTouchBackdrop={!isLocked}
        gestureEnabled={!isLocked}
        headerAlwaysVisible
        disableElevation
        overdrawEnabled={false}
        overlayColor={colors.scrim}
        defaultOverlayOpacity={1}
        backdropProps={BACKDROP_PROPS}
        containerStyle={[styles.sheet, isFullHeight && styles.fullHeight]}
        indicatorStyle={styles.handle}
        onClose={() => dismissModal(finishClosing)}
      >
        <View style={styles.header}>
          <View style={styles.titles}>
            <Text
              variant="title"
              headingLevel={2}
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
            >
              {title}
            </Text>
            {Boolean(subtitle) && (
              <Text
                variant="bodySmall"
                color={subtitleColor}
                numberOfLines={2}
                maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
              >
                {subtitle}
              </Text>
            )}
          </View>
          {headerAction}
          <IconButton
            icon="close"
            label={t('common:close')}
            isDisabled={isLocked}
            onPress={() => close()}
          />
        </View>
        {isScrollable ? (
          <ScrollView
            ref={contentScrollViewRef}
            onLayout={revealFocusedInput}
            style={styles.scrollView}
            contentContainerStyle={styles.content}
            keyboardShouldPersistTaps="handled"
          >
            {children}
          </ScrollView>
        ) : (
          <View style={isFullHeight && styles.fill}>{children}</View>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </ActionSheet>
    </Overlay>
  );
};

const useStyles = makeStyles(({ colors, spacing, radii, sizes }) => ({
  sheet: {
    ...contentColumn,
    backgroundColor: colors.card,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  fullHeight: { height: '90%' },
  handle: {
    width: 40,
    height: 4,
    marginTop: spacing.sm,
    backgroundColor: colors.divider,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingBottom: spacing.sm,
  },
  titles: { flex: 1, paddingVertical: spacing.xs },
  fill: { flex: 1 },
  scrollView: { flexShrink: 1 },
  content: { padding: spacing.lg, paddingTop: spacing.sm, gap: spacing.lg },
  footer: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: sizes.borderWidth,
    borderTopColor: colors.border,
  },
}));

export default Sheet;
