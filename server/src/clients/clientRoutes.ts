import type { RoutePlugin } from '../http/types';

export const clientRoutes: RoutePlugin = async () => {};
