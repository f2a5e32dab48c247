import type { components } from './generated/schema';

export type Schemas = components['schemas'];

export type User = Schemas['User'];
export type Child = Schemas['Child'];
export type VisionTest = Schemas['VisionTest'];

export interface Page<Item> {
  results: Item[];
  next: string | null;
}
