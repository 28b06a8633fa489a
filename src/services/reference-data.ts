import { referenceDataApi } from '@rumbu/contract/api/reference-data';
import { createQuery } from './api';

export const referenceDataQuery = createQuery(referenceDataApi.getReferenceData);
