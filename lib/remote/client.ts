import type { SupabaseClient } from '@supabase/supabase-js';

export type Remote = SupabaseClient;
