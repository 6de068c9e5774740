export type FilterName = 'none' | 'magic' | 'ambiance' | 'sharpen' | 'dehaze';

export interface PhotoEdits {
  filter: FilterName;
}
