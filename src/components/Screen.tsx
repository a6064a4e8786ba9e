import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';

import { goBack } from '@/lib/navigation';
import { MIN_TARGET_SIZE, spacing } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import { RoundButton } from './Button';
import { Text } from './Text';

interface FrameProps {
  /** Stays above the scrolling content. */
  header?: ReactNode;
  /** Stays below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  /** The tab bar already clears the bottom inset. */
  isTab?: boolean;
  /** The distance from the top of the display to the top of the screen, in a sheet. */
  topOffset?: number;
  children: ReactNode;
}

/** A screen whose child does its own scrolling. */
export function ScreenFrame({ header, footer, isTab = false, topOffset, children }: FrameProps) {
  const colors = useColors();
  return (
    <SafeAreaView
      edges={isTab ? ['top', 'left', 'right'] : undefined}
      style={[screenStyles.fill, { backgroundColor: colors.background }]}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={topOffset}
        style={screenStyles.fill}
      >
        {header && <View style={screenStyles.header}>{header}</View>}
        {children}
        {footer && <View style={screenStyles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

export function Screen({ children, ...frameProps }: FrameProps) {
  return (
    <ScreenFrame {...frameProps}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[screenStyles.content, screenStyles.stack]}
      >
        {children}
      </ScrollView>
    </ScreenFrame>
  );
}

export function ScreenTitle({ children }: { children: string }) {
  return (
    <Text variant="title" role="heading" maxFontSizeMultiplier={1.5} style={screenStyles.title}>
      {children}
    </Text>
  );
}

/** A tab's or a sheet's title, with an optional control at the right. */
export function TitleBar({ title, children }: { title: string; children?: ReactNode }) {
  return (
    <View style={[screenStyles.bar, screenStyles.wrappingBar]}>
      <ScreenTitle>{title}</ScreenTitle>
      {children}
    </View>
  );
}

/** A pushed screen's back button, with an optional control at the right. */
export function BackBar({ children }: { children?: ReactNode }) {
  return (
    <View style={screenStyles.bar}>
      <RoundButton icon="chevron-left" label="Back" onPress={goBack} />
      {children}
    </View>
  );
}

/** The gap that iOS leaves between the status bar and a page sheet. */
const IOS_SHEET_MARGIN = 10;

interface SheetProps extends Pick<FrameProps, 'footer' | 'children'> {
  title: string;
  isOpen: boolean;
  onClose: () => void;
}

export function Sheet({ title, isOpen, onClose, ...screenProps }: SheetProps) {
  const insets = useSafeAreaInsets();
  const topOffset = Platform.OS === 'ios' ? insets.top + IOS_SHEET_MARGIN : 0;
  const header = (
    <View style={screenStyles.sheetHeader}>
      <TitleBar title={title}>
        <RoundButton icon="close" label="Close" onPress={onClose} />
      </TitleBar>
    </View>
  );
  return (
    <Modal
      visible={isOpen}
      animationType="slide"
      presentationStyle="pageSheet"
      allowSwipeDismissal
      onRequestClose={onClose}
    >
      {/* A modal is a separate native window with insets of its own. */}
      <SafeAreaProvider>
        <Screen header={header} topOffset={topOffset} {...screenProps} />
      </SafeAreaProvider>
    </Modal>
  );
}

export const screenStyles = StyleSheet.create({
  fill: { flex: 1 },
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  sheetHeader: { paddingTop: spacing.sm },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
  stack: { flexGrow: 1, gap: spacing.md },
  footer: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, gap: spacing.sm },
  title: { flexShrink: 1 },
  wrappingBar: { flexWrap: 'wrap', alignContent: 'center' },
  bar: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
});
