import type { RoutePlugin } from '../http/types';

export const recordingRoutes: RoutePlugin = async () => {};
