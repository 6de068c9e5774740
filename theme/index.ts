export * from './Appearance';
export * from './inks';
export * from './metrics';
export * from './palettes';
export * from './typography';
