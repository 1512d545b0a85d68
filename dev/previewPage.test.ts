import { readFileSync } from 'node:fs';
import path from 'node:path';

it('has no closing body tag, before which Expo would inject the phone entry', () => {
  expect(readFileSync(path.join(__dirname, 'public/index.html'), 'utf8')).not.toContain('</body>');
});
