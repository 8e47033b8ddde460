export * from './draft';
export { isMonthClosed } from './invoiceRows';
export {
  checkInvoiceTotal,
  getSupplierVatRate,
  getVatAdjustment,
  isVatRegistered,
  needsVatAnswer,
  type TotalCheck,
} from './invoiceTotals';
export { createNameMatcher } from './nameMatching';
export * from './review';
export { needsAttention, type RowError, type RowField, type RowReview, type RowWarning } from './rowReview';
export * from './savedInvoices';
