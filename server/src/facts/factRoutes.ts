import type { RoutePlugin } from '../http/types';

export const factRoutes: RoutePlugin = async () => {};
