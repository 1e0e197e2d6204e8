import type { Mailer } from '../../server/src/mail/Mailer';

export const standInMailer: Mailer = {
  sendSignInCode: async (email, code) => {
    console.log(`Sign-in code for ${email}: ${code}`);
  },
};
