import type { RoutePlugin } from '../http/types';

export const noteRoutes: RoutePlugin = async () => {};
