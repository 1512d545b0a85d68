export { buildDevServer as default } from '../../dev/devServerProcess';
