import { common as arCommon } from './ar/common';
import { shell as arShell } from './ar/shell';
import { account as arAccount } from './ar/account';
import { billing as arBilling } from './ar/billing';
import { items as arItems } from './ar/items';
import { materials as arMaterials } from './ar/materials';
import { channels as arChannels } from './ar/channels';
import { sales as arSales } from './ar/sales';
import { fixedCosts as arFixedCosts } from './ar/fixedCosts';
import { months as arMonths } from './ar/months';
import { planning as arPlanning } from './ar/planning';
import { decisions as arDecisions } from './ar/decisions';
import { scan as arScan } from './ar/scan';
import { assistant as arAssistant } from './ar/assistant';
import { common as enCommon } from './en/common';
import { shell as enShell } from './en/shell';
import { account as enAccount } from './en/account';
import { billing as enBilling } from './en/billing';
import { items as enItems } from './en/items';
import { materials as enMaterials } from './en/materials';
import { channels as enChannels } from './en/channels';
import { sales as enSales } from './en/sales';
import { fixedCosts as enFixedCosts } from './en/fixedCosts';
import { months as enMonths } from './en/months';
import { planning as enPlanning } from './en/planning';
import { decisions as enDecisions } from './en/decisions';
import { scan as enScan } from './en/scan';
import { assistant as enAssistant } from './en/assistant';

export const resources = {
  en: {
    common: enCommon,
    shell: enShell,
    account: enAccount,
    billing: enBilling,
    items: enItems,
    materials: enMaterials,
    channels: enChannels,
    sales: enSales,
    fixedCosts: enFixedCosts,
    months: enMonths,
    planning: enPlanning,
    decisions: enDecisions,
    scan: enScan,
    assistant: enAssistant,
  },
  ar: {
    common: arCommon,
    shell: arShell,
    account: arAccount,
    billing: arBilling,
    items: arItems,
    materials: arMaterials,
    channels: arChannels,
    sales: arSales,
    fixedCosts: arFixedCosts,
    months: arMonths,
    planning: arPlanning,
    decisions: arDecisions,
    scan: arScan,
    assistant: arAssistant,
  },
};
