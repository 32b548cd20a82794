/** `npm run dev` creates this account in the Auth emulator. */
export const TEST_LOGIN = { email: 'sam@example.com', password: 'tickfold-demo' };
