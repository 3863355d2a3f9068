export { default } from '../../watch/tailwind.config';
