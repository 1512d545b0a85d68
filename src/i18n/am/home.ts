import type { home as english } from '@/i18n/en/home';
import type { Translation } from '@/i18n/types';

export const home: Translation<typeof english> = {
  greetings: { morning: 'እንደምን አደሩ', afternoon: 'እንደምን ዋሉ', evening: 'እንደምን አመሹ' },
  notifications: 'ማሳወቂያዎች',
  unreadNotifications: 'ማሳወቂያዎች፣ {{count}} ያልተነበቡ',
  totalSaved: 'ጠቅላላ ቁጠባ',
  totalPaid: 'የከፈሉት',
  totalReceived: 'የተቀበሉት',
  totalOutstanding: 'ቀሪ ክፍያ',
  dueNow: {
    title_one: 'አሁን የሚከፈል · {{count}} እቁብ',
    title_other: 'አሁን የሚከፈል · {{count}} እቁቦች',
    overdueCount: '{{count}} ጊዜው ያለፈበት',
    payAll: 'ሁሉንም በአንድ ጊዜ ይክፈሉ',
  },
  paidUp: {
    title: 'ሁሉንም ከፍለዋል',
    message: 'ዛሬ የሚከፈል መዋጮ የለም።',
    settledMessage: 'ሁሉም ዙሮች ተከፍለዋል።',
    payAhead: 'አስቀድመው ይክፈሉ',
  },
  draw: { time: 'ዕጣ {{time}}', watch: 'ይመልከቱ' },
  pendingPayout: {
    pot: '{{amount}} ደርሶዎታል',
    refund: '{{amount}} ተመላሽ',
    message: 'ዝውውሩን ይከታተሉ',
  },
  review: {
    title: 'የግምገማ ወረፋ',
    isEmpty: 'የሚጠብቅ ነገር የለም',
    groupCount_one: '{{count}} እቁብ',
    groupCount_other: '{{count}} እቁቦች',
    payoutCount_one: '{{count}} ዝውውር',
    payoutCount_other: '{{count}} ዝውውሮች',
  },
  waitingGroups: {
    title_one: '{{count}} እቁብ ገና አልተጀመረም',
    title_other: '{{count}} እቁቦች ገና አልተጀመሩም',
    message: 'ሰብሳቢው እቁቡን ሲያስጀምሩ መዋጮ ይጀምራል።',
  },
  nextDues: 'ቀጣይ መዋጮዎች',
  chart: {
    title: 'በየወሩ የከፈሉት',
    subtitle: 'ባለፉት 6 ወራት {{amount}}',
    thousands: '{{value}}ሺ',
    millions: '{{value}}ሚ',
  },
  empty: {
    title: 'እስካሁን የየትኛውም እቁብ አባል አይደሉም',
    message: 'የተረጋገጠ እቁብ ይቀላቀሉ፣ ወይም ከሚያምኗቸው ሰዎች ጋር አዲስ ይጀምሩ።',
    finishedTitle: 'እቁቦችዎ ተጠናቀዋል',
  },
  discover: 'ያስሱ',
  create: 'ይፍጠሩ',
};
