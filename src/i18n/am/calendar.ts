import type { calendar as english } from '@/i18n/en/calendar';
import type { Translation } from '@/i18n/types';

export const calendar: Translation<typeof english> = {
  months: 'ጃንዋሪ ፌብሩዋሪ ማርች ኤፕሪል ሜይ ጁን ጁላይ ኦገስት ሴፕቴምበር ኦክቶበር ኖቬምበር ዲሴምበር',
  shortMonths: 'ጃንዋ ፌብሩ ማርች ኤፕሪ ሜይ ጁን ጁላይ ኦገስ ሴፕቴ ኦክቶ ኖቬም ዲሴም',
  shortWeekdays: 'እሑድ ሰኞ ማክሰኞ ረቡዕ ሐሙስ ዓርብ ቅዳሜ',
  dateTime: '{{date}}፣ {{time}}',
  today: 'ዛሬ',
  tomorrow: 'ነገ',
  yesterday: 'ትናንት',
  daysAndHours: '{{days}}ቀን {{hours}}ሰ',
};
