import { createContext, useContext, useState, type ReactNode } from 'react';

import { createNumberPadController, type NumberPadController } from './numberPadController';

const NumberPadContext = createContext<NumberPadController | null>(null);

export function NumberPadProvider({ children }: { children: ReactNode }) {
  const [controller] = useState(createNumberPadController);
  return <NumberPadContext value={controller}>{children}</NumberPadContext>;
}

export function useNumberPad(): NumberPadController {
  const controller = useContext(NumberPadContext);
  if (!controller) throw new Error('A number input must be inside a Screen or a Sheet.');
  return controller;
}
