import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, useWindowDimensions } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { MAX_BAR_FONT_SCALE } from '@/constants/theme';
import { useWindowInsets } from '@/hooks/useWindowInsets';
import { IconButton } from './IconButton';
import { KeyboardAvoider } from './Keyboard';
import { Text } from './Text';

export const SLIDE_MS = 220;
const SLIDE = { duration: SLIDE_MS, easing: Easing.bezierFn(0.22, 1, 0.36, 1) };
const HANDLE_HEIGHT = 24;
const TOP_GAP = 64;
const MAX_WIDTH = { regular: 576, wide: 1024 };

export interface SheetPanelProps {
  open: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  /** For a sheet with pages: adds a Back button, which Android's back button and Escape also press. */
  onBack?: () => void;
  /** Pinned under the content. */
  footer?: ReactNode;
  /** A share of the screen, such as 0.9. Without it the sheet fits its content. */
  height?: number;
  /** `false` leaves scrolling and padding to the content, such as a FlashList. Needs `height`. */
  scroll?: boolean;
  /** Room for two columns on a wide screen. */
  wide?: boolean;
  backdropOpacity?: number;
  children: ReactNode;
}

function Handle() {
  return (
    <View
      className="items-center justify-center rounded-t-3xl bg-card"
      style={{ height: HANDLE_HEIGHT }}
    >
      <View className="h-1 w-10 rounded-full bg-muted/40" />
    </View>
  );
}

export function SheetPanel({
  open,
  onClose,
  title,
  subtitle,
  onBack,
  footer,
  height,
  scroll = true,
  wide = false,
  backdropOpacity = 0.45,
  children,
}: SheetPanelProps) {
  const { t } = useTranslation();
  const sheet = useRef<BottomSheet>(null);
  const insets = useWindowInsets();
  const window = useWindowDimensions();
  // The keyboard reduces `availableHeight`. The sheet then gives up `TOP_GAP` before it shrinks.
  const [availableHeight, setAvailableHeight] = useState(window.height);
  const maxHeight = Math.min(window.height - TOP_GAP, availableHeight - insets.top) - HANDLE_HEIGHT;
  const safeWidth = window.width - 2 * Math.max(insets.left, insets.right);
  const maxWidth = Math.min(safeWidth, wide ? MAX_WIDTH.wide : MAX_WIDTH.regular);

  const position = useSharedValue(-1);
  const dimming = useAnimatedStyle(() => ({ opacity: (position.get() + 1) * backdropOpacity }));

  // An owner may answer a drag by staying open, to ask a question first. The sheet then rises again.
  const [drags, setDrags] = useState(0);
  useEffect(() => {
    if (open) sheet.current?.expand();
    else sheet.current?.close();
  }, [open, drags]);

  return (
    <>
      <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor: 'black' }, dimming]} />
      <KeyboardAvoider offset={-insets.bottom}>
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <View
          pointerEvents="box-none"
          className="w-full flex-1 self-center"
          style={{ maxWidth }}
          onLayout={(event) => setAvailableHeight(event.nativeEvent.layout.height)}
        >
          <BottomSheet
            ref={sheet}
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            animatedIndex={position}
            animationConfigs={SLIDE}
            backgroundComponent={null}
            handleComponent={Handle}
            // Leaves the container unclipped; a browser scrolls a clipped one to reach the focus.
            detached
            enablePanDownToClose
            enableOverDrag={false}
            // Only the handle drags, so that lists, sliders and text selection inside keep their gestures.
            enableContentPanningGesture={false}
            onClose={() => {
              if (!open) return;
              onClose();
              setDrags(drags + 1);
            }}
          >
            <BottomSheetView>
              <View
                className="bg-card"
                onAccessibilityEscape={onClose}
                style={{
                  maxHeight,
                  height: height && height * window.height,
                  paddingBottom: insets.bottom,
                }}
              >
                <View className="flex-row items-center gap-3 px-5 pb-3">
                  {onBack && (
                    <IconButton
                      icon={ArrowLeft}
                      variant="fill"
                      label={t('back')}
                      onPress={onBack}
                    />
                  )}
                  <View className="flex-1">
                    <Text
                      variant="title"
                      role="heading"
                      numberOfLines={2}
                      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                      className="text-[22px] leading-7"
                    >
                      {title}
                    </Text>
                    {subtitle ? (
                      <Text variant="meta" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
                        {subtitle}
                      </Text>
                    ) : null}
                  </View>
                  <IconButton icon={X} variant="fill" label={t('close')} onPress={onClose} />
                </View>
                {scroll ? (
                  <ScrollView
                    tabIndex={0}
                    keyboardShouldPersistTaps="handled"
                    contentContainerClassName="gap-3 px-5 pb-5 pt-1"
                  >
                    {children}
                  </ScrollView>
                ) : (
                  <View className="flex-1">{children}</View>
                )}
                {footer && <View className="border-t border-line px-5 py-3">{footer}</View>}
              </View>
            </BottomSheetView>
          </BottomSheet>
        </View>
      </KeyboardAvoider>
    </>
  );
}
