import { button, choice, expect, field, shown } from './test';

const heading = (page, name) => page.getByRole('heading', { name, exact: true });

export async function enterPin(page, pin: string) {
  await field(page, 'PIN').fill(pin);
  await button(page, 'Continue').click();
}

/** Goes through the steps that set a PIN, and gives the recovery code. */
export async function choosePin(page, pin: string) {
  await enterPin(page, pin);
  await expect(heading(page, 'Repeat your PIN')).toBeVisible();
  await enterPin(page, pin);
  const recoveryCode = await shown(page, /^\d{4} \d{4} \d{4}$/).innerText();
  await page.getByRole('checkbox', { name: 'I have written it down' }).click();
  await button(page, 'Continue').click();
  await expect(shown(page, recoveryCode)).toHaveCount(0);
  return recoveryCode;
}

/** Fills in a new profile from its name on, and ends on its Home. Gives the recovery code. */
export async function fillProfile(page, { name = 'Test', unit = 'mg/dL', pin = undefined } = {}) {
  await field(page, 'Profile name').fill(name);
  await button(page, 'Continue').click();
  await choice(page, unit).click();
  await button(page, 'Continue').click();
  const recoveryCode = pin ? await choosePin(page, pin) : await button(page, 'Skip').click();
  await expect(button(page, `${name}’s logbook. Switch profile`)).toBeVisible();
  await expect(button(page, 'Add reading')).toBeVisible();
  return recoveryCode;
}

/** From a fresh install to Home. `unit` is "mg/dL" or "mmol/L". */
export async function firstLaunch(page, profile = {}) {
  await page.goto('/');
  await button(page, 'Accept').click();
  return fillProfile(page, profile);
}
