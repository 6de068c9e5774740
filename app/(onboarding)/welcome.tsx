export { Welcome as default } from '@/components/shell/Welcome';
