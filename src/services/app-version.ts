import { systemApi } from '@rumbu/contract/api/system';
import Constants from 'expo-constants';
import { createQuery } from './api';

const VERSION_STALE_TIME_MS = 60 * 60_000;

export const INSTALLED_VERSION = Constants.expoConfig?.version;

export const versionQuery = {
  ...createQuery(systemApi.getVersion),
  staleTime: VERSION_STALE_TIME_MS,
};
