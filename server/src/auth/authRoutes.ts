import type { RoutePlugin } from '../http/types';

export const authRoutes: RoutePlugin = async () => {};
