import { TEST_MEMBER } from '@/dev/testLogins';

import type { Phone } from './Phone';

const NEW_MEMBER_PASSWORD = 'platform9';

export async function fillField(phone: Phone, label: string, text: string): Promise<void> {
  await phone.page.getByRole('textbox', { name: label, exact: true }).last().fill(text);
}

/** Starts at a screen that shows the Register prompt, and returns to it. */
export async function signIn(phone: Phone, { email, password } = TEST_MEMBER): Promise<void> {
  await phone.tap('Sign in');
  await fillField(phone, 'E-mail address', email);
  await fillField(phone, 'Password', password);
  await phone.page.keyboard.press('Enter');
  await phone.page.waitForURL((url) => !url.pathname.startsWith('/auth'));
  await phone.waitUntilIdle();
}

/** Fills in the registration form and asks for the code. */
export async function submitRegistration(phone: Phone, email: string): Promise<void> {
  await fillField(phone, 'E-mail address', email);
  await fillField(phone, 'Password', NEW_MEMBER_PASSWORD);
  await fillField(phone, 'Nickname', 'Haruka');
  await fillField(phone, 'Birth year', '1994');
  await phone.tap('I agree to the membership terms');
  await phone.tap('Send code');
}
