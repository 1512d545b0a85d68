import type { ledger as english } from '@/i18n/en/ledger';
import type { Translation } from '@/i18n/types';

export const ledger: Translation<typeof english> = {
  totals: { paid: 'የከፈሉት', deducted: 'የተቀነሰ', received: 'የተቀበሉት', refunded: 'የተመለሰ' },
  kinds: { payment: 'ክፍያ', deduction: 'ተቀናሽ', payout: 'የወሰዱት እቁብ', refund: 'ተመላሽ' },
  paymentToGroups_one: 'ለ{{count}} እቁብ ክፍያ',
  paymentToGroups_other: 'ለ{{count}} እቁቦች ክፍያ',
  paymentFailed: 'ክፍያው አልተሳካም',
  paymentExpired: 'የክፍያው ጊዜ አልፏል',
  duesUnchanged: 'መዋጮው አልተቀየረም',
  payoutOf: 'ከ{{groupName}} የደረሰዎት',
  deductionFrom: 'ከ{{groupName}} ገንዘብዎ የተከፈለ መዋጮ',
  pending: 'በመጠባበቅ ላይ',
  moreLines_one: 'እና {{count}} ተጨማሪ',
  moreLines_other: 'እና {{count}} ተጨማሪ',
  allGroups: 'ሁሉም እቁቦች',
  group: 'እቁብ',
  dates: 'ቀኖች',
  periods: {
    anyDate: 'ማንኛውም ቀን',
    thisMonth: 'ይህ ወር',
    lastMonth: 'ያለፈው ወር',
    lastThreeMonths: 'ያለፉት 3 ወራት',
    thisYear: 'ይህ ዓመት',
  },
  firstDay: 'መነሻ ቀን',
  lastDay: 'መጨረሻ ቀን',
  showDates: 'እነዚህን ቀኖች ያሳዩ',
  empty: {
    title: 'በመዝገብዎ እስካሁን ምንም የለም',
    message: 'እያንዳንዱ ክፍያና የወሰዱት እቁብ ከደረሰኙ ጋር እዚህ ይታያል።',
    action: 'መዋጮ ይክፈሉ',
  },
  noMatches: {
    title: 'ከማጣሪያዎቹ ጋር የሚዛመድ የለም',
    message: 'ሌላ እቁብ ወይም ሌሎች ቀኖችን ይሞክሩ።',
    action: 'ማጣሪያዎቹን ያጽዱ',
  },
  statement: {
    title: 'የሂሳብ መግለጫ',
    subtitle: 'የከፈሉትና የተቀበሉት በPDF',
    period: 'የጊዜ ክልል',
    description:
      'መግለጫው የተረጋገጡ ክፍያዎችንና የወሰዱትን እቁብ በሙሉ ከየእቁቡ ድምር ጋር ይዘረዝራል። ሁለቱም ቀኖች በአዲስ አበባ ሰዓት ይካተታሉ።',
    offlineCopy: 'በዚህ ስልክ ከተቀመጠው መዝገብ የተዘጋጀ ቅጂ ያገኛሉ።',
    offlineUnavailable: 'እነዚህ ቀኖች በሙሉ በዚህ ስልክ አልተቀመጡም። የቅርብ ቀኖችን ይምረጡ ወይም ከኢንተርኔት ጋር ይገናኙ።',
    empty: 'በዚህ የጊዜ ክልል የተረጋገጠ እንቅስቃሴ የለም።',
    asOf: 'መዝገቡ የታደሰበት',
  },
};
