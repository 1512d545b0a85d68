import openApiDocument from '../../server/openapi.json';

import { buildFormValues, GROUP_LIMITS, groupFormSchema, type GroupFormValues } from './groupForm';

function parseForm(values: Partial<GroupFormValues>): ReturnType<typeof groupFormSchema.safeParse> {
  const validValues = { name: 'Merkato Traders', shareAmount: '500', totalShares: '10' };
  return groupFormSchema.safeParse({ ...buildFormValues(), ...validValues, ...values });
}

describe('groupFormSchema', () => {
  it('reads values as people type them', () => {
    const { data } = parseForm({
      name: ' Bole   Traders ',
      shareAmount: '1,500 ብር',
      totalShares: ' 12 ',
    });

    expect(data).toMatchObject({ name: 'Bole Traders', shareAmount: 150_000, totalShares: 12 });
  });

  it('counts the characters of a name, not its UTF-16 units', () => {
    expect(parseForm({ name: '💰'.repeat(60) }).success).toBe(true);
  });

  it('caps both share counts at totalShares', () => {
    const { data } = parseForm({ totalShares: '3', maxSharesPerMember: 5, organizerShareCount: 4 });

    expect(data).toMatchObject({ maxSharesPerMember: 3, organizerShareCount: 3 });
  });

  it.each<[Partial<GroupFormValues>, string]>([
    [{ name: ' ab ' }, 'text_too_short'],
    [{ name: 'a'.repeat(61) }, 'text_too_long'],
    [{ description: 'a'.repeat(501) }, 'text_too_long'],
    [{ shareAmount: '' }, 'amount_invalid'],
    [{ shareAmount: '1.500' }, 'amount_ambiguous'],
    [{ shareAmount: '0.99' }, 'share_amount_out_of_range'],
    [{ shareAmount: '1,000,000.01' }, 'share_amount_out_of_range'],
    [{ totalShares: '1' }, 'total_shares_out_of_range'],
    [{ totalShares: '101' }, 'total_shares_out_of_range'],
    [{ totalShares: '2.5' }, 'total_shares_out_of_range'],
    [{ totalShares: '1e1' }, 'total_shares_out_of_range'],
  ])('refuses invalid value %# with one error code', (values, expectedCode) => {
    expect(parseForm(values).error?.issues.map(({ message }) => message)).toEqual([expectedCode]);
  });
});

describe('GROUP_LIMITS', () => {
  it("equals the limits in the server's OpenAPI document", () => {
    const { name, description, totalShares } =
      openApiDocument.components.schemas.NewGroup.properties;

    expect(GROUP_LIMITS).toMatchObject({
      name: { minimumLength: name.minLength, maximumLength: name.maxLength },
      description: { maximumLength: description.maxLength },
      totalShares: { minimum: totalShares.minimum, maximum: totalShares.maximum },
    });
  });
});
