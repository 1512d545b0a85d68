import { z } from 'zod/v3';

import type { Group, NewGroup } from '@/api/generated/types.gen';

import { addDays, getToday } from './dates';
import { formatAmount, parseAmount, SANTIM_PER_BIRR } from './money';
import { countCharacters } from './text';

const DEFAULT_START_DELAY_DAYS = 7;
const DEFAULT_DRAW_TIME = '18:00';

export const CYCLES = ['daily', 'weekly', 'monthly'] as const;
export const VISIBILITIES = ['private', 'public'] as const;

/** Each limit has the name of the parameter that the server's error for it carries. */
export const GROUP_LIMITS = {
  name: { minimumLength: 3, maximumLength: 60 },
  description: { maximumLength: 500 },
  shareAmount: { minimumAmount: SANTIM_PER_BIRR, maximumAmount: 1_000_000 * SANTIM_PER_BIRR },
  totalShares: { minimum: 2, maximum: 100 },
} as const;

const { name, description, shareAmount, totalShares } = GROUP_LIMITS;

/** An issue's message is an error code, which `translateError` reads with the field's limits. */
const fieldsSchema = z.object({
  name: z
    .string()
    .transform((text) => text.trim().replace(/\s+/g, ' '))
    .refine((text) => countCharacters(text) >= name.minimumLength, 'text_too_short')
    .refine((text) => countCharacters(text) <= name.maximumLength, 'text_too_long'),
  description: z
    .string()
    .trim()
    .refine((text) => countCharacters(text) <= description.maximumLength, 'text_too_long'),
  visibility: z.enum(VISIBILITIES),
  shareAmount: z
    .string()
    .transform((text, context) => {
      const amount = parseAmount(text);
      if (amount.isValid) return amount.value;
      context.addIssue({ code: 'custom', message: amount.code });
      return z.NEVER;
    })
    .pipe(
      z
        .number()
        .min(shareAmount.minimumAmount, 'share_amount_out_of_range')
        .max(shareAmount.maximumAmount, 'share_amount_out_of_range'),
    ),
  totalShares: z
    .string()
    .trim()
    .regex(/^\d{1,9}$/, 'total_shares_out_of_range')
    .pipe(
      z.coerce
        .number()
        .min(totalShares.minimum, 'total_shares_out_of_range')
        .max(totalShares.maximum, 'total_shares_out_of_range'),
    ),
  maxSharesPerMember: z.number(),
  organizerShareCount: z.number(),
  cycle: z.enum(CYCLES),
  startDate: z.string(),
  drawTime: z.string(),
});

export type GroupFormValues = z.input<typeof fieldsSchema>;
export type GroupFormField = keyof GroupFormValues;

type ShareCounts = Pick<NewGroup, 'totalShares' | 'maxSharesPerMember' | 'organizerShareCount'>;

/** Caps the member limit at the total, and the organizer's shares at that limit. */
export function capShareCounts(counts: ShareCounts): ShareCounts {
  const maxSharesPerMember = Math.min(counts.maxSharesPerMember, counts.totalShares);
  return {
    totalShares: counts.totalShares,
    maxSharesPerMember,
    organizerShareCount: Math.min(counts.organizerShareCount, maxSharesPerMember),
  };
}

export const groupFormSchema = fieldsSchema.transform((fields): NewGroup => ({
  ...fields,
  ...capShareCounts(fields),
}));

/** Returns undefined while the typed text is invalid. */
export function parseNumberField(
  values: GroupFormValues,
  field: 'shareAmount' | 'totalShares',
): number | undefined {
  return fieldsSchema.shape[field].safeParse(values[field]).data;
}

export const GROUP_FORM_STEPS = ['about', 'shares', 'dates', 'summary'] as const;

export type GroupFormStep = (typeof GROUP_FORM_STEPS)[number];

/** Returns undefined before the first step and after the last. */
export function getAdjacentStep(step: GroupFormStep, offset: -1 | 1): GroupFormStep | undefined {
  return GROUP_FORM_STEPS[GROUP_FORM_STEPS.indexOf(step) + offset];
}

export const STEP_FIELDS: Record<GroupFormStep, GroupFormField[]> = {
  about: ['name', 'description', 'visibility'],
  shares: ['shareAmount', 'totalShares', 'maxSharesPerMember', 'organizerShareCount'],
  dates: ['cycle', 'startDate', 'drawTime'],
  summary: [],
};

/** The field that each refusal concerns, for the rules that only the server can check. */
export const ERROR_FIELDS: Partial<Record<string, GroupFormField>> = {
  total_shares_below_held: 'totalShares',
  max_shares_below_held: 'maxSharesPerMember',
  start_date_in_past: 'startDate',
  start_date_too_late: 'startDate',
  start_date_passed: 'startDate',
};

/** The values of `group`, or the defaults of a new one. */
export function buildFormValues(group?: Group): GroupFormValues {
  return {
    name: group?.name ?? '',
    description: group?.description ?? '',
    visibility: group?.visibility ?? 'private',
    shareAmount: group ? formatAmount(group.shareAmount) : '',
    totalShares: group ? String(group.totalShares) : '',
    maxSharesPerMember: group?.maxSharesPerMember ?? 2,
    organizerShareCount: group?.myMembership?.shares ?? 1,
    cycle: group?.cycle ?? 'weekly',
    startDate: group?.startDate ?? addDays(getToday(), DEFAULT_START_DELAY_DAYS),
    drawTime: group?.drawTime ?? DEFAULT_DRAW_TIME,
  };
}
