import { useState } from 'react';
import { useSessionManager } from '../../hooks/useSession';

const RESEND_DELAY_MS = 60_000;

export type CodeRequest = {
  /** The address that the last code went to. */
  email: string;
  /** The epoch time from which another code can be sent to `email`. */
  resendAtMs: number;
  /** Before `resendAtMs` it sends nothing to the same address, whose code is still valid. */
  requestCode: (email: string) => Promise<void>;
};

export function useCodeRequest(): CodeRequest {
  const sessionManager = useSessionManager();
  const [lastRequest, setLastRequest] = useState({ email: '', resendAtMs: 0 });

  async function requestCode(email: string): Promise<void> {
    if (email !== lastRequest.email || Date.now() >= lastRequest.resendAtMs) {
      await sessionManager.requestCode(email);
      setLastRequest({ email, resendAtMs: Date.now() + RESEND_DELAY_MS });
    }
  }

  return { ...lastRequest, requestCode };
}
