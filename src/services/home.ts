import { homeApi } from '@rumbu/contract/api/home';
import { createQuery } from './api';

export const homeQuery = createQuery(homeApi.getHome);
