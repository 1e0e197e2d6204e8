import type {
  AuthResult,
  LoginBody,
  RequestCodeBody,
  SignUpBody,
  VerifyCodeBody,
} from '@curbnote/common';
import type { HttpClient } from './httpClient';

export type AuthApi = {
  signUp: (body: SignUpBody) => Promise<AuthResult>;
  logIn: (body: LoginBody) => Promise<AuthResult>;
  requestCode: (body: RequestCodeBody) => Promise<void>;
  verifyCode: (body: VerifyCodeBody) => Promise<AuthResult>;
  logOut: () => Promise<void>;
};

export function createAuthApi({ sendRequest }: HttpClient): AuthApi {
  return {
    signUp: body => sendRequest('POST', '/auth/signup', { data: body }),
    logIn: body => sendRequest('POST', '/auth/login', { data: body }),
    requestCode: body =>
      sendRequest('POST', '/auth/code/request', { data: body }),
    verifyCode: body =>
      sendRequest('POST', '/auth/code/verify', { data: body }),
    logOut: () => sendRequest('POST', '/auth/logout', { data: {} }),
  };
}
