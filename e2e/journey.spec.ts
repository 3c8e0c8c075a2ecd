import dayjs from 'dayjs';

import {createModerator, createUniqueEmail} from './support/accounts';
import {getButton, pressInList} from './support/controls';
import {enterSchedule, typeAddress} from './support/eventForm';
import {openApp, updateDevice} from './support/preview';
import {signIn} from './support/signIn';
import {expect, test} from './support/test';

const PLACE_CARD = /^Kinder Cuts, /;
const EVENT_TITLE = 'Quiet hour at the baths';

// The fixtures fail it on a console message, and logs.teardown.ts on a line in the server's log.
test('a new user gets from first launch to an approved event', async ({page, secondPage}) => {
  test.slow();
  const openTab = (name: string) => page.getByRole('tab', {name}).last().click();

  await test.step('sign in', async () => {
    await openApp(page, {onboarded: false});
    await getButton(page, 'Next').click();
    await getButton(page, 'Use my location').click();
    await getButton(page, 'Set my needs').waitFor();
    await getButton(page, 'Skip').click();
    await signIn(page, createUniqueEmail(), 'Ada');
  });

  await test.step('set needs', async () => {
    await getButton(page, 'Set my needs').click();
    await page.getByRole('checkbox', {name: 'Wheelchair access', exact: true}).click();
    await getButton(page, 'Save profile').click();
    await expect(page.getByText('Profile saved')).toBeVisible();
  });

  await test.step('search and save', async () => {
    await openTab('Home');
    await getButton(page, 'Search places').click();
    await page.getByRole('searchbox').fill('kinder');
    await expect(getButton(page, PLACE_CARD)).toHaveAccessibleName(/of 1 needs? met/);
    await getButton(page, PLACE_CARD).click();
    await getButton(page, /^Save /).click();
    await expect(page.getByText('Saved. It will also open offline.')).toBeVisible();
  });

  await test.step('go offline', async () => {
    await updateDevice(page, {offline: true});
    await page.reload();
    await openTab('Saved');
    await getButton(page, PLACE_CARD).click();
    await expect(getButton(page, 'Write review')).toBeDisabled();
    await updateDevice(page, {offline: false});
  });

  await test.step('review', async () => {
    await getButton(page, 'Write review').click();
    await page.getByRole('radio', {name: /^Overall rating: 4/}).click();
    await page.getByRole('radio', {name: /^Accessibility rating: 5/}).click();
    await page.getByRole('textbox', {name: 'Your review'}).fill('Level way in, and no rush.');
    await getButton(page, 'Save review').click();
    await expect(getButton(page, /^Edit your review/)).toBeVisible();
  });

  await test.step('propose an event', async () => {
    await getButton(page, 'Back').click();
    await openTab('Events');
    await getButton(page, 'Propose an event').click();
    await page.getByRole('textbox', {name: 'Title'}).fill(EVENT_TITLE);
    await page.getByRole('textbox', {name: 'Description'}).fill('No music, and fewer swimmers.');
    await page.getByRole('textbox', {name: 'Accessibility notes'}).fill('Pool hoist');
    await typeAddress(page, '1 High Street', 'Swansea');
    await enterSchedule(page, dayjs().add(7, 'day'), '10:00', '11:00');
    await getButton(page, 'Send for review').click();
    await getButton(page, 'My proposed events').click();
    await expect(page.getByText('Pending', {exact: true})).toBeVisible();
  });

  await test.step('approve it', async () => {
    await openApp(secondPage);
    await signIn(secondPage, (await createModerator()).email);
    await getButton(secondPage, /^Moderation/).click();
    await pressInList(secondPage, `Approve: ${EVENT_TITLE}`);
    await expect(page.getByText('Approved', {exact: true})).toBeVisible();
  });
});
