// Expo inlines each of these at build time, and only where it is spelled out in full.
export const settings = {
  supabaseUrl: process.env.EXPO_PUBLIC_SUPABASE_URL || null,
  supabaseKey: process.env.EXPO_PUBLIC_SUPABASE_ANON_KEY || null,
  mapTileUrl: process.env.EXPO_PUBLIC_MAP_TILE_URL || null,
  mapAttribution: process.env.EXPO_PUBLIC_MAP_ATTRIBUTION || null,
  supportUrl: process.env.EXPO_PUBLIC_SUPPORT_URL || null,
  termsUrl: process.env.EXPO_PUBLIC_TERMS_URL || null,
  privacyUrl: process.env.EXPO_PUBLIC_PRIVACY_URL || null,
};
