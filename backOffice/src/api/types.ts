import type { components, paths } from '../../../src/api/schema';

export type { paths };
export type Schemas = components['schemas'];
export type Fair = Schemas['FairPublic'];
