export type Mailer = {
  sendSignInCode: (email: string, code: string) => Promise<void>;
};
