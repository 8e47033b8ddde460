import { createContext, useContext, useEffect, useId, useMemo, useState, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { createStore, useStore, type StoreApi } from 'zustand';

import { useText } from '@/i18n/LocaleProvider';

import { Button, type ButtonVariant } from './Button';
import { Entrance } from './Entrance';
import { IconCircle, type IconName } from './Icon';
import { Scrim } from './Scrim';
import { Text } from './Text';
import type { Tone } from './tones';
import { useAndroidBack } from './useAndroidBack';

interface DialogContent {
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  /** The label of the button that dismisses the dialog. The default is "Cancel". */
  cancelLabel?: string;
}

interface DialogAction<Value extends string> {
  value: Value;
  label: string;
  variant?: ButtonVariant;
}

interface DialogRequest extends DialogContent {
  actions: DialogAction<string>[];
  resolve: (value: string | null) => void;
}

interface DialogState {
  requests: DialogRequest[];
  layerIds: string[];
}

const DialogContext = createContext<StoreApi<DialogState> | null>(null);

function useDialogStore(): StoreApi<DialogState> {
  const store = useContext(DialogContext);
  if (!store) throw new Error('DialogProvider is missing above this component.');
  return store;
}

export function DialogProvider({ children }: { children: ReactNode }) {
  const [store] = useState(() => createStore<DialogState>(() => ({ requests: [], layerIds: [] })));
  return (
    <DialogContext value={store}>
      <DialogLayer isRoot>{children}</DialogLayer>
    </DialogContext>
  );
}

export function useDialog() {
  const store = useDialogStore();
  return useMemo(() => {
    /** Resolves to the chosen action's value, or to null when the dialog is dismissed. */
    function choose<Value extends string>(content: DialogContent & { actions: DialogAction<Value>[] }) {
      Keyboard.dismiss();
      return new Promise<Value | null>((resolve) => {
        const request = { ...content, resolve: (value: string | null) => resolve(value as Value | null) };
        store.setState(({ requests }) => ({ requests: [...requests, request] }));
      });
    }

    async function confirm(content: DialogContent & { confirmLabel: string; isDestructive?: boolean }) {
      const variant = content.isDestructive ? 'danger' : 'primary';
      const value = await choose({
        ...content,
        actions: [{ value: 'confirm', label: content.confirmLabel, variant }],
      });
      return value !== null;
    }

    return { choose, confirm };
  }, [store]);
}

/**
 * Draws the current dialog if this is the topmost layer. Each sheet is a layer, because iOS cannot present
 * a second Modal beside an open one.
 */
export function DialogLayer({ isRoot = false, children }: { isRoot?: boolean; children: ReactNode }) {
  const store = useDialogStore();
  const layerId = useId();
  const request = useStore(store, ({ requests, layerIds }) => {
    const isTopmost = isRoot ? layerIds.length === 0 : layerIds.at(-1) === layerId;
    return isTopmost ? requests[0] : undefined;
  });

  useEffect(() => {
    if (isRoot) return;
    store.setState(({ layerIds }) => ({ layerIds: [...layerIds, layerId] }));
    return () => store.setState(({ layerIds }) => ({ layerIds: layerIds.filter((id) => id !== layerId) }));
  }, [store, layerId, isRoot]);

  function closeDialog(value: string | null) {
    store.setState(({ requests }) => ({ requests: requests.filter((other) => other !== request) }));
    request?.resolve(value);
  }

  useAndroidBack(request !== undefined, () => closeDialog(null));

  return (
    <>
      <View aria-hidden={request !== undefined} collapsable={false} className="flex-1">
        {children}
      </View>
      {request && <DialogCard request={request} onClose={closeDialog} />}
    </>
  );
}

/** Returns a function that dismisses the open dialog and tells whether there was one. */
export function useDialogDismissal(): () => boolean {
  const store = useDialogStore();
  return () => {
    const [request, ...laterRequests] = store.getState().requests;
    store.setState({ requests: laterRequests });
    request?.resolve(null);
    return request !== undefined;
  };
}

function DialogCard({
  request,
  onClose,
}: {
  request: DialogRequest;
  onClose: (value: string | null) => void;
}) {
  const t = useText('common');
  const { title, message, icon, tone, actions, cancelLabel } = request;
  return (
    <View style={StyleSheet.absoluteFill} className="items-center justify-center px-6 py-16">
      <Scrim onPress={() => onClose(null)} />
      <Entrance distance={12} style={{ width: '100%', maxWidth: 400, maxHeight: '100%' }}>
        <View
          role="alertdialog"
          aria-modal
          accessibilityLabel={title}
          onAccessibilityEscape={() => onClose(null)}
          className="shrink rounded-sheet bg-card"
        >
          <ScrollView contentContainerClassName="gap-2 p-5">
            {icon && <IconCircle name={icon} tone={tone} size={48} />}
            <Text role="heading" variant="heading">
              {title}
            </Text>
            {message !== undefined && <Text color="secondary">{message}</Text>}
            <View className="gap-2 pt-3">
              {actions.map(({ value, label, variant }) => (
                <Button key={value} label={label} variant={variant} onPress={() => onClose(value)} />
              ))}
              <Button
                label={cancelLabel ?? t(actions.length === 0 ? 'ok' : 'cancel')}
                variant="neutral"
                onPress={() => onClose(null)}
              />
            </View>
          </ScrollView>
        </View>
      </Entrance>
    </View>
  );
}
