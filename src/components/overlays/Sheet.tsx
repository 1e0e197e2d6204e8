import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetHandle,
  type BottomSheetHandleProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { createThemedHook, GUTTER, RADIUS } from '../../theme';
import { Button } from '../controls/Button';
import { AppText } from '../primitives/AppText';

/** The first is in dp, so that a small phone also shows several rows. */
const LIST_SNAP_POINTS = [420, '90%'];

type Props = {
  title: string;
  isVisible: boolean;
  /** Called when the agent dismisses the sheet. */
  onClose: () => void;
  /** `list` has fixed snap points and expects a BottomSheetFlatList. */
  sizing?: 'content' | 'list';
  children: ReactNode;
};

// By default, screen readers focus the backdrop, the background and the handle,
// and announce each as a "Bottom Sheet" control.

function SheetBackdrop(props: BottomSheetBackdropProps): ReactElement {
  const styles = useStyles();
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      opacity={1}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      style={[props.style, styles.backdrop]}
    />
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function SheetHandle(props: BottomSheetHandleProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden>
      <BottomSheetHandle {...props} indicatorStyle={styles.handle} />
    </View>
  );
}

export function Sheet({
  title,
  isVisible,
  onClose,
  sizing = 'content',
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  // dismiss() on a closed modal makes the next present() show nothing.
  const isPresentedRef = useRef(false);

  useEffect(() => {
    if (isVisible) {
      Keyboard.dismiss();
      modalRef.current?.present();
    } else if (isPresentedRef.current) {
      modalRef.current?.dismiss();
    }
    isPresentedRef.current = isVisible;
  }, [isVisible]);

  useHardwareBack(isVisible ? onClose : undefined);

  function handleDismiss(): void {
    if (isPresentedRef.current) {
      isPresentedRef.current = false;
      onClose();
    }
  }

  const content = (
    <View
      aria-modal
      onAccessibilityEscape={onClose}
      style={sizing === 'list' && styles.listContent}
    >
      <View style={styles.header}>
        <AppText
          role="heading"
          variant="title"
          numberOfLines={2}
          style={styles.title}
        >
          {title}
        </AppText>
        <Button label="Cancel" variant="text" onPress={onClose} />
      </View>
      {children}
    </View>
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      // The default groups the whole sheet into one element for VoiceOver.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      enableDynamicSizing={sizing === 'content'}
      snapPoints={sizing === 'list' ? LIST_SNAP_POINTS : undefined}
      topInset={insets.top}
      keyboardBehavior="extend"
      onDismiss={handleDismiss}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
    >
      {sizing === 'list' ? (
        content
      ) : (
        <BottomSheetScrollView
          contentContainerStyle={{
            paddingBottom: insets.bottom + GUTTER.screen,
          }}
        >
          {content}
        </BottomSheetScrollView>
      )}
    </BottomSheetModal>
  );
}

const useStyles = createThemedHook(palette =>
  StyleSheet.create({
    backdrop: { backgroundColor: palette.scrim },
    background: {
      pointerEvents: 'none',
      borderTopLeftRadius: RADIUS.sheet,
      borderTopRightRadius: RADIUS.sheet,
      backgroundColor: palette.card,
    },
    handle: { width: 36, backgroundColor: palette.border },
    listContent: { flex: 1 },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: GUTTER.row,
      paddingBottom: 4,
    },
    title: { flex: 1, minWidth: 0 },
  }),
);
