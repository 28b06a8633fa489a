import { profileApi } from '@rumbu/contract/api/profile';
import { createQuery } from './api';

export const profileQuery = createQuery(profileApi.getProfile);
