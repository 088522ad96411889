/** Accounts that exist only in the local Auth emulator. */
export const TEST_OPERATOR = { email: 'operator@example.test', password: 'operator-pass-1' };
export const TEST_MEMBER = { email: 'member@example.test', password: 'member-pass-1' };
