import { extendTailwindMerge } from 'tailwind-merge';

import { TYPE_SCALE } from '@/theme/tokens';

/** Joins class names; where two conflict, the later one wins. */
export const mergeClasses = extendTailwindMerge({
  extend: {
    theme: { borderRadius: ['control', 'card', 'sheet'] },
    classGroups: { 'font-size': [{ text: Object.keys(TYPE_SCALE) }] },
  },
});
