/** The Ethiopian clock counts 12 hours from 06:00, and 12 more from 18:00. */
const CLOCK_OFFSET_HOURS = 6;

type DayPeriod = 'night' | 'morning' | 'afternoon' | 'evening';

function getDayPeriod(hour: number): DayPeriod {
  if (hour < 6) return 'night';
  if (hour < 12) return 'morning';
  return hour < 18 ? 'afternoon' : 'evening';
}

/** Reads a 24-hour `HH:MM` on the Ethiopian clock: `14:30` is `8:30` in the afternoon. */
export function toEthiopianTime(time: string): { time: string; period: DayPeriod } {
  const hour = Number(time.slice(0, 2));
  const ethiopianHour = (hour + CLOCK_OFFSET_HOURS) % 12 || 12;
  return { time: `${ethiopianHour}${time.slice(2)}`, period: getDayPeriod(hour) };
}
