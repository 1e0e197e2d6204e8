import { standInMailer } from '../../dev/server/standInMailer';

afterEach(() => jest.restoreAllMocks());

test('prints the sign-in code in the terminal', async () => {
  const logSpy = jest.spyOn(console, 'log').mockImplementation();

  await standInMailer.sendSignInCode('agent@example.com', '012345');

  expect(logSpy).toHaveBeenCalledWith(
    'Sign-in code for agent@example.com: 012345',
  );
});
