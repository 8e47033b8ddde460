import type { Page } from '@playwright/test';

import type { BusinessType, Language } from '@/domain/records';
import { createI18n } from '@/i18n/createI18n';

const CASE_BUSINESS_TYPES: Record<string, BusinessType> = { 'car-wash': 'service', 'home-bakery': 'home' };

interface OpenOptions {
  /** A sample business of dev/seed/findCase.ts. Without one, the app opens at onboarding. */
  caseName?: string;
  /** Signs in to a new account with a subscription. */
  isPro?: boolean;
  /** The device's time. The default is the real time, which the server shares. */
  now?: string;
}

type Role = Parameters<Page['getByRole']>[0];

/** Drives the app in one page as an owner would: by what is visible, and by its words. */
export class AppDriver {
  businessType: BusinessType = 'food';

  constructor(
    readonly page: Page,
    public language: Language,
    private readonly fontScale = 1,
  ) {}

  /** The app's own wording of `key`, such as `shell:tabs.Home`. */
  t(key: string, values: object = {}): string {
    const translate = createI18n(this.language, 'latin').t as (key: string, values: object) => string;
    return translate(key, { context: this.businessType, ...values });
  }

  async open({ caseName, isPro, now }: OpenOptions = {}): Promise<void> {
    this.businessType = CASE_BUSINESS_TYPES[caseName ?? ''] ?? 'food';
    const query = new URLSearchParams({
      fontScale: String(this.fontScale),
      ...(caseName && { case: caseName, language: this.language }),
      ...(isPro && { tier: 'pro' }),
      ...(now && { now }),
    });
    await this.page.goto(`/?${query}`);
    await this.page.getByRole('heading').first().waitFor({ timeout: 120_000 });
  }

  /** Restarts the app with what it stored. No sample business is loaded. */
  async restart(): Promise<void> {
    const url = new URL(this.page.url());
    for (const name of ['case', 'language', 'tier']) url.searchParams.delete(name);
    await this.page.goto(url.href);
    await this.page.getByRole('heading').first().waitFor();
  }

  /** The last visible match, which is the one in the topmost sheet or dialog. */
  getByRole(role: Role, name: string | RegExp, { exact = false } = {}) {
    return this.page.getByRole(role, { name, exact }).filter({ visible: true }).last();
  }

  getText(text: string | RegExp, { exact = true } = {}) {
    return this.page.getByText(text, { exact }).filter({ visible: true }).last();
  }

  getField(label: string) {
    return this.getByRole('textbox', label, { exact: true });
  }

  /** Presses the button, tab or choice whose name is `name`, or else starts with it. */
  async press(name: string): Promise<void> {
    const findControls = (pattern: string | RegExp) =>
      (['button', 'tab', 'radio', 'checkbox', 'switch', 'link'] as const)
        .map((role) => this.page.getByRole(role, { name: pattern, exact: true }))
        .reduce((union, locator) => union.or(locator))
        .filter({ visible: true });
    const prefixMatches = findControls(new RegExp(`^\u2068?${name.replace(/[.*+?^${}()|[\]\\/]/g, '\\$&')}`));
    await prefixMatches.first().waitFor();
    const exactMatches = findControls(name);
    await ((await exactMatches.count()) > 0 ? exactMatches : prefixMatches).last().click();
  }

  async fill(label: string, text: string): Promise<void> {
    await this.getField(label).fill(text);
  }

  /** Types on the in-app number pad: digits, `.`, `×`, `÷` and `+`. */
  async typeOnPad(keys: string): Promise<void> {
    const keyNames = { '.': 'decimalPoint', '×': 'multiply', '÷': 'divide', '+': 'add' };
    for (const key of keys) {
      const name = key in keyNames ? this.t(`pad.${keyNames[key]}`) : key;
      await this.page.getByTestId('number-pad').getByRole('button', { name, exact: true }).click();
    }
  }

  async closePad(): Promise<void> {
    await this.page
      .getByTestId('number-pad')
      .getByRole('button', { name: this.t('done'), exact: true })
      .click();
  }

  async openTab(name: 'Home' | 'Costing' | 'Decisions' | 'Months'): Promise<void> {
    await this.getByRole('tab', this.t(`shell:tabs.${name}`), { exact: true }).click();
  }
}
