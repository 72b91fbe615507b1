import type { components } from './schema.gen';

/** The schemas of the API contract, by name: `Schemas['User']`. */
export type Schemas = components['schemas'];

export type Page<Item> = { items: Item[]; nextPage?: string | null };
