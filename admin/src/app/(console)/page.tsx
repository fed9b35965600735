export { default } from './installations/review/page';
