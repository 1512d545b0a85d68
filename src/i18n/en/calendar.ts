export const calendar = {
  months: 'January February March April May June July August September October November December',
  shortMonths: 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec',
  shortWeekdays: 'Sun Mon Tue Wed Thu Fri Sat',
  dateTime: '{{date}}, {{time}}',
  today: 'Today',
  tomorrow: 'Tomorrow',
  yesterday: 'Yesterday',
  daysAndHours: '{{days}}d {{hours}}h',
} as const;
