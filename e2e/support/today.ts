export const DAY = '2026-06-10';

/** For tests that run in Kolkata. */
export const clockShows = (page, time, day = DAY) =>
  page.clock.setFixedTime(`${day}T${time}+05:30`);

export const reminder = (page) => page.getByRole('alert', { name: /^Reminder/ });
export const markTaken = (scope) => scope.getByRole('button', { name: /^Mark taken/ });

/** Gives the page a status bar of this height, as a phone's browser does. */
export async function withStatusBar(page, top: number) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: { top } });
}
