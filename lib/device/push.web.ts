export { noPush as push } from './pushPort';
