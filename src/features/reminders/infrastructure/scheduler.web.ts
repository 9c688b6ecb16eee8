export { pageScheduler as scheduler } from './pageScheduler';
