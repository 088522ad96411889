import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from 'expo-router/testing-library';

import { FakeMembership } from '@/dev/testing/FakeMembership';
import { createErrorResponse, neverRespond } from '@/dev/testing/FakeRiderApi';
import { FIXTURE_CODE, FIXTURE_MEMBER, FIXTURE_PASSWORD } from '@/dev/testing/memberFixture';
import { TestApp } from '@/dev/testing/TestApp';

import { useSessionStore } from './store/useSessionStore';

let app: TestApp;
let membership: FakeMembership;

beforeEach(() => {
  app = new TestApp();
  membership = new FakeMembership(app);
});

const getMember = () => useSessionStore.getState().member;

async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await app.advanceTime(100);
}

async function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await app.advanceTime(100);
}

async function submitRegistration() {
  await app.open('/auth/register');
  await typeText('E-mail address', ' Rider@Example.test ');
  await typeText('Password', FIXTURE_PASSWORD);
  await typeText('Nickname', 'Rider');
  await typeText('Birth year', '1990');
  await pressControl(/I agree/, 'checkbox');
  await pressControl('Send code');
}

async function submitSignIn(password: string) {
  await app.open('/auth/sign-in');
  await typeText('E-mail address', FIXTURE_MEMBER.email);
  await typeText('Password', password);
  await pressControl('Sign in');
}

describe('registration', () => {
  test('shows an error beside each empty field', async () => {
    await app.open('/auth/register');

    await pressControl('Send code');

    expect(screen.getAllByRole('alert').map(({ props }) => props.children)).toEqual([
      'Enter your e-mail address',
      'Use at least 8 characters',
      'Enter a nickname',
      'Enter a year from 1900 to 2027',
      'Agree to the terms to register',
    ]);
  });

  test('sends only the address in step one', async () => {
    await submitRegistration();

    const request = app.server.requests.find(({ path }) => path === '/v1/registration/code');
    expect(request?.body).toEqual({ email: 'rider@example.test' });
  });

  test('keeps typed text across a visit to sign-in', async () => {
    await app.open('/auth/register');
    await typeText('Nickname', 'Haruka');

    await pressControl('Already a member? Sign in');
    await pressControl('Register');

    expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('Haruka');
  });

  test('shows a spinner for a slow function, then a retry after 15 s', async () => {
    app.server.on('POST', '/v1/registration/code', neverRespond);
    await submitRegistration();

    await app.advanceTime(14_000);
    const busyButton = screen.queryByRole('button', { name: 'Send code', busy: true });
    await app.advanceTime(1_000);

    expect(busyButton).not.toBeNull();
    expect(screen.getByRole('button', { name: 'Try again' })).toBeEnabled();
  });

  test('says "Try again later" when SMTP is down', async () => {
    app.server.on('POST', '/v1/registration/code', () =>
      createErrorResponse(503, 'mail_unavailable'),
    );

    await submitRegistration();

    expect(screen.getByText('Try again later')).toBeOnTheScreen();
  });

  test('goes on to the code when one was sent a moment ago', async () => {
    app.server.on('POST', '/v1/registration/code', () =>
      createErrorResponse(429, 'resend_too_soon'),
    );

    await submitRegistration();

    expect(screen).toHavePathname('/auth/code');
  });

  test('offers a new code after a visible wait', async () => {
    await submitRegistration();

    const waitingButton = screen.queryByRole('button', { name: /code in 60 s/, disabled: true });
    await app.jumpTime(60_000);

    expect(waitingButton).not.toBeNull();
    expect(screen.getByRole('button', { name: 'Send a new code' })).toBeEnabled();
  });

  test('shows the refusal of a wrong code beside its field', async () => {
    await submitRegistration();

    await typeText('Confirmation code', '111111');

    expect(screen.getByRole('alert')).toHaveTextContent(/That code isn't right/);
  });

  test('signs in with the password when the response to step two was lost', async () => {
    await submitRegistration();
    app.server.on('POST', '/v1/registration', neverRespond);
    await typeText('Confirmation code', FIXTURE_CODE);
    await app.advanceTime(15_000);
    app.server.on('POST', '/v1/registration', () => createErrorResponse(409, 'code_used'));

    await pressControl('Try again');

    expect(getMember()).toEqual(FIXTURE_MEMBER);
  });

  test('leads from the code screen to sign-in, with the address filled in', async () => {
    await submitRegistration();

    await pressControl('Sign in');

    expect(screen).toHavePathname('/auth/sign-in');
    expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue(/Rider@Example.test/);
  });
});

describe('sign-in', () => {
  test('refuses a wrong password', async () => {
    await submitSignIn('wrong');

    expect(screen.getByRole('alert')).toHaveTextContent(/don't match/);
  });

  test('refuses a user who is not a member', async () => {
    app.server.on('GET', '/v1/member', () => createErrorResponse(403, 'not_a_member'));

    await submitSignIn(FIXTURE_PASSWORD);

    expect(screen.getByText("This account isn't a membership")).toBeOnTheScreen();
    expect(getMember()).toBeNull();
  });

  test('ends when the account was deleted on another phone', async () => {
    await membership.signIn();
    membership.auth.hasUser = false;

    await app.open('/events');

    expect(screen.getByRole('button', { name: 'Register' })).toBeOnTheScreen();
  });

  test('survives a failing server', async () => {
    await membership.signIn();
    app.server.on('GET', '/v1/member', () => createErrorResponse(503, 'unavailable'));

    await app.open('/account');
    await app.advanceTime(5_000);

    expect(screen.getByText(FIXTURE_MEMBER.email)).toBeOnTheScreen();
  });

  test('has a password reset by e-mail', async () => {
    await app.open('/auth/sign-in');
    await typeText('E-mail address', FIXTURE_MEMBER.email);

    await pressControl('Forgot password?');
    await pressControl('Send link');

    expect(membership.auth.calls).toContain('sendOobCode');
    expect(screen.getByText('Check your e-mail')).toBeOnTheScreen();
  });
});

describe('the account', () => {
  async function openAccount() {
    await membership.signIn();
    await app.open('/events', { favourites: ['sakuragaoka'] });
    await pressControl('Account');
  }

  async function deleteAccount(password: string) {
    await pressControl('Delete account');
    await typeText('Password', password);
    await pressControl('Delete for good');
  }

  async function signOut() {
    await pressControl('Sign out');
    await pressControl('Yes, sign out');
  }

  test('shows a new nickname after saving', async () => {
    await openAccount();

    await pressControl(/^Nickname/);
    await typeText('Nickname', 'Haruka');
    await pressControl('Save');

    expect(screen.getByRole('button', { name: 'Nickname, Haruka' })).toBeOnTheScreen();
  });

  test('is not deleted with a wrong password', async () => {
    await openAccount();

    await deleteAccount('wrong');

    expect(screen.getByText("That password isn't right")).toBeOnTheScreen();
    expect(membership.auth.hasUser).toBe(true);
  });

  test.each([
    ['signing out', signOut],
    ['deletion', () => deleteAccount(FIXTURE_PASSWORD)],
  ])("%s clears the member's stored data and keeps favourites", async (_action, leave) => {
    await openAccount();

    await leave();

    const stored = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
    expect(stored).not.toMatch(/holdings|rider@example/);
    expect(await AsyncStorage.getItem('state:favourites')).toContain('sakuragaoka');
  });
});
