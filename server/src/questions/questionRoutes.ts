import type { RoutePlugin } from '../http/types';

export const questionRoutes: RoutePlugin = async () => {};
