import {type Locator, type Page, expect} from '@playwright/test';
import type dayjs from 'dayjs';

import {getButton} from './controls';

/** A sheet traps the keyboard's focus until it has faded out. */
export async function chooseInSheet(page: Page, option: Locator) {
  await option.click();
  await expect(page.getByRole('button', {name: 'Close', includeHidden: true})).toHaveCount(0);
}

export async function chooseCity(page: Page, cityName: string) {
  await page.getByRole('searchbox', {name: 'City'}).fill(cityName);
  await chooseInSheet(page, getButton(page, new RegExp(`^${cityName},`)).first());
}

export async function typeAddress(page: Page, address: string, cityName: string) {
  await page.getByRole('radio', {name: 'Type an address'}).click();
  await getButton(page, /^City:/).click();
  await chooseCity(page, cityName);
  await page.getByRole('textbox', {name: 'Address'}).fill(address);
}

/** Moves the open calendar forward to the month of `date`. */
export async function findCalendarDay(page: Page, date: dayjs.Dayjs): Promise<Locator> {
  await getButton(page, 'Next month').waitFor();
  const dayButton = getButton(page, date.format('dddd D MMMM YYYY'));
  while (!(await dayButton.isVisible())) {
    await getButton(page, 'Next month').click();
  }
  return dayButton;
}

export async function enterSchedule(
  page: Page,
  date: dayjs.Dayjs,
  startTime: string,
  endTime: string,
) {
  await getButton(page, /^Start date/).click();
  await chooseInSheet(page, await findCalendarDay(page, date));
  await page.getByRole('textbox', {name: 'Start time'}).fill(startTime);
  await page.getByRole('textbox', {name: 'End time'}).fill(endTime);
}
