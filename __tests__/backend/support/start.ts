// Jest loads this file without the @/ alias.
export { startLocalSupabase as default } from '../../../dev/localSupabase';
