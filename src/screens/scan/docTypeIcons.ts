export const DOC_TYPE_ICONS = {
  invoice: 'receipt-text-outline',
  menu: 'tag-multiple-outline',
  salesReport: 'chart-box-outline',
} as const;
