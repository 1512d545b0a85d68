import type { paymentsErrors as english } from '@/i18n/en/errors/payments';
import type { Translation } from '@/i18n/types';

export const paymentsErrors: Translation<typeof english> = {
  no_open_dues: 'እነዚህ መዋጮዎች አስቀድመው ተከፍለዋል።',
  amount_below_minimum: 'ቢያንስ ትንሹን መዋጮዎን፣ {{minimumAmount}} ያስገቡ።',
  amount_exceeds_dues: 'ይህ ካለብዎት መዋጮ ይበልጣል። ቢበዛ {{maximumAmount}} ያስገቡ።',
  too_many_dues: 'አንድ ክፍያ እስከ {{maximumDueCount}} መዋጮዎችን ይሸፍናል። አሁን በከፊል፣ ቀሪውን ደግሞ በኋላ ይክፈሉ።',
  preview_outdated: 'መዋጮዎችዎ አሁን ተቀይረዋል። አዲሱን ክፍፍል አይተው ይክፈሉ።',
};
