import { am } from './am';
import { en } from './en';

interface Resource {
  [key: string]: string | Resource;
}

function flattenResource(resource: Resource, prefix = ''): [key: string, text: string][] {
  return Object.entries(resource).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenResource(value, `${prefix}${key}.`),
  );
}

function mapParameterNames(resource: Resource): Record<string, string[]> {
  return Object.fromEntries(
    flattenResource(resource).map(([key, text]) => {
      // English can spell out a count of one. Amharic cannot, because 0 takes the same form.
      const names = (text.match(/(?<={{)\w+/g) ?? []).filter(
        (name) => !(name === 'count' && key.endsWith('_one')),
      );
      return [key, [...new Set(names)].sort()];
    }),
  );
}

it('has the same keys and parameters in both languages', () => {
  expect(mapParameterNames(am)).toEqual(mapParameterNames(en));
});

it('has no empty text', () => {
  const entries = [...flattenResource(en), ...flattenResource(am)];

  expect(entries.filter(([, text]) => text.trim() === '')).toEqual([]);
});
