import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

/** Fails on anything that axe rates serious or critical. */
export async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const grave = violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
  expect(grave).toEqual([]);
}
