import type { ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useText } from '@/i18n/LocaleProvider';

import { IconButton } from './Button';
import { DialogLayer, useDialogDismissal } from './Dialog';
import { Entrance } from './Entrance';
import { NumberPadProvider, useNumberPad } from './numberPad/NumberPadProvider';
import { BottomDock } from './BottomDock';
import { RootView } from './RootView';
import { Scrim } from './Scrim';
import { ScrollBody } from './ScrollBody';
import { Text } from './Text';

const styles = StyleSheet.create({
  frame: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
});

interface SheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Gives the sheet the full height and leaves scrolling to its content, such as a List. */
  hasList?: boolean;
  /** Buttons that stay visible below the content. */
  footer?: ReactNode;
  children: ReactNode;
}

/**
 * A bottom sheet, shown while it is mounted. To go from one sheet to another, change this one's content or
 * nest the second inside it: iOS presents only one Modal from each parent.
 */
export function Sheet(props: SheetProps) {
  return (
    <NumberPadProvider>
      <SheetModal {...props} />
    </NumberPadProvider>
  );
}

function SheetModal({ title, subtitle, onClose, hasList = false, footer, children }: SheetProps) {
  const t = useText('common');
  const insets = useSafeAreaInsets();
  const dismissDialog = useDialogDismissal();
  const { store: padStore, closePad } = useNumberPad();

  // Inside a Modal, Android's back button arrives here and not at BackHandler. It closes the topmost layer.
  function handleBackRequest() {
    if (dismissDialog()) return;
    if (padStore.getState().activeInput) closePad();
    else onClose();
  }

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={handleBackRequest}>
      <RootView>
        <DialogLayer>
          <Scrim onPress={onClose} />
          <KeyboardAvoidingView behavior="padding" style={[styles.frame, { paddingTop: insets.top + 24 }]}>
            <Entrance distance={48} style={hasList ? { flex: 1 } : { flexShrink: 1 }}>
              <View
                onAccessibilityEscape={onClose}
                className="shrink grow overflow-hidden rounded-t-sheet bg-card"
              >
                <View className="flex-row items-center gap-2 pb-1 pe-2 ps-4 pt-3">
                  <View className="flex-1">
                    <Text role="heading" variant="heading" numberOfLines={2}>
                      {title}
                    </Text>
                    {subtitle !== undefined && (
                      <Text variant="caption" color="secondary">
                        {subtitle}
                      </Text>
                    )}
                  </View>
                  <IconButton
                    icon="close"
                    color="secondary"
                    accessibilityLabel={t('close')}
                    onPress={onClose}
                  />
                </View>
                {hasList ? (
                  <View className="flex-1">{children}</View>
                ) : (
                  <ScrollBody isInSheet>{children}</ScrollBody>
                )}
                <BottomDock footer={footer} />
              </View>
            </Entrance>
          </KeyboardAvoidingView>
        </DialogLayer>
      </RootView>
    </Modal>
  );
}
