import { type ComponentProps, type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { type DateInput, formatLongDate, formatRelativeDay, toCalendarDate } from '@/utils/dates';

import { SectionListBody } from './ListBody';
import { SectionHeader } from './SectionHeader';

interface Day<Item> {
  key: string;
  data: Item[];
}

interface DayListBodyProps<Item> extends Omit<
  ComponentProps<typeof SectionListBody<Item, Day<Item>>>,
  'sections'
> {
  /** In order of time. */
  items: readonly Item[];
  getInstant: (item: Item) => DateInput;
}

function groupByDay<Item>(
  items: readonly Item[],
  getInstant: (item: Item) => DateInput,
): Day<Item>[] {
  const days: Day<Item>[] = [];
  for (const item of items) {
    const key = toCalendarDate(getInstant(item));
    const lastDay = days.at(-1);
    if (lastDay?.key === key) {
      lastDay.data.push(item);
    } else {
      days.push({ key, data: [item] });
    }
  }
  return days;
}

/** A screen's body with one titled card for each day's items. */
export function DayListBody<Item>({
  items,
  getInstant,
  ...listProps
}: DayListBodyProps<Item>): ReactElement {
  const { t } = useTranslation();
  const days = useMemo(() => groupByDay(items, getInstant), [items, getInstant]);

  return (
    <SectionListBody<Item, Day<Item>>
      isCard
      sections={days}
      renderSectionHeader={({ section }) => (
        <SectionHeader isMinor title={formatRelativeDay(t, section.key, formatLongDate)} />
      )}
      {...listProps}
    />
  );
}
