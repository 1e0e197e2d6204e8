import type {
  Store,
  ThunkAction,
  ThunkDispatch,
  UnknownAction,
} from '@reduxjs/toolkit';
import type { Api } from '../api/createApi';
import type { DeviceServices } from '../device/DeviceServices';
import type { JobRunner } from './jobRunner';
import type { rootReducer } from './rootReducer';
import type { UserDatabases } from './userDatabases';

export type RootState = ReturnType<typeof rootReducer>;

/** The thunk argument. All but `device` belong to one signed-in session. */
export type SessionServices = UserDatabases & {
  api: Api;
  device: DeviceServices;
  jobs: JobRunner;
};

export type AppDispatch = ThunkDispatch<
  RootState,
  SessionServices,
  UnknownAction
>;

export type AppThunk<Result = void> = ThunkAction<
  Promise<Result>,
  RootState,
  SessionServices,
  UnknownAction
>;

export type AppStore = Store<RootState> & { dispatch: AppDispatch };
