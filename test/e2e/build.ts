// Builds what the browser tests open: the app, the public pages and the console.
import { runTool, VITE_APPS } from '../../dev/tools';

await Promise.all([
  runTool(
    'dev/browser',
    ['expo', 'export', '--platform', 'web', '--no-minify'],
    { stdio: ['ignore', 'ignore', 'inherit'] }
  ),
  ...VITE_APPS.map((app) =>
    runTool(app, ['vite', 'build', '--logLevel', 'warn'])
  ),
]);
