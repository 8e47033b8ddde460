import type { ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { createStore } from 'zustand';

export type PadKey =
  `${0 | 1 | 2 | 3 | 4 | 5 | 6 | 7 | 8 | 9}` | '.' | '÷' | '×' | '+' | 'backspace' | 'clear';

/** What the focused input shows in the pad's header, and where the pad sends its keys. */
export interface PadDisplay {
  label: string;
  text: string;
  /** The value of `text` when it is an expression. */
  result: string | null;
  accessory?: ReactNode;
  onKeyPress: (key: PadKey) => void;
}

interface NumberPadState {
  activeInput: TextInput | null;
  display: PadDisplay | null;
  hasNextInput: boolean;
}

const SAME_LINE_TOLERANCE = 8;

/** Tracks the inputs of one screen or sheet, and which of them the pad is typing into. */
export function createNumberPadController() {
  const store = createStore<NumberPadState>(() => ({
    activeInput: null,
    display: null,
    hasNextInput: false,
  }));
  const inputs = new Set<TextInput>();

  // Order comes from the layout, because rows are inserted and recycled. Inputs on one line keep their
  // mount order, which the stable sort preserves.
  function findNextInput(input: TextInput): TextInput | undefined {
    const orderedInputs = [...inputs]
      .map((candidate) => ({ candidate, top: candidate.getBoundingClientRect().top }))
      .sort((first, second) =>
        Math.abs(first.top - second.top) < SAME_LINE_TOLERANCE ? 0 : first.top - second.top,
      )
      .map(({ candidate }) => candidate);
    return orderedInputs[orderedInputs.indexOf(input) + 1];
  }

  function activateInput(input: TextInput): void {
    store.setState({ activeInput: input, hasNextInput: findNextInput(input) !== undefined });
  }

  function deactivateInput(input: TextInput): void {
    if (store.getState().activeInput === input) store.setState({ activeInput: null, display: null });
  }

  function registerInput(input: TextInput): () => void {
    inputs.add(input);
    return () => {
      inputs.delete(input);
      deactivateInput(input);
    };
  }

  function closePad(): void {
    const { activeInput } = store.getState();
    if (!activeInput) return;
    deactivateInput(activeInput);
    activeInput.blur();
  }

  function focusNextInput(): void {
    const { activeInput } = store.getState();
    const nextInput = activeInput && findNextInput(activeInput);
    if (!nextInput) return closePad();
    // Activating first keeps the pad open through the previous input's blur.
    activateInput(nextInput);
    nextInput.focus();
  }

  return { store, registerInput, activateInput, deactivateInput, focusNextInput, closePad };
}

export type NumberPadController = ReturnType<typeof createNumberPadController>;
