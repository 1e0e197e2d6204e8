import type { User } from '@curbnote/common';
import type { UserRow } from '../auth/requireSession';

export function serializeUser(user: UserRow): User {
  return {
    id: user.id,
    email: user.email,
    createdAt: user.createdAt.toISOString(),
    aiNoticeAckAt: user.aiNoticeAckAt?.toISOString() ?? null,
    timezone: user.timezone,
    currency: user.currency,
    hasPassword: user.passwordHash !== null,
  };
}
