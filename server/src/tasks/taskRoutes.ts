import type { RoutePlugin } from '../http/types';

export const taskRoutes: RoutePlugin = async () => {};
