import AxeBuilder from '@axe-core/playwright';
import {type Page, expect} from '@playwright/test';

export async function expectNoAxeViolations(page: Page): Promise<void> {
  const {violations} = await new AxeBuilder({page}).analyze();
  const summaries = violations.map(
    ({id, nodes}) => `${id}: ${nodes.map(node => node.html).join(' | ')}`,
  );
  expect(summaries, page.url()).toEqual([]);
}
