import type { payoutsErrors as english } from '@/i18n/en/errors/payouts';
import type { Translation } from '@/i18n/types';

export const payoutsErrors: Translation<typeof english> = {
  own_payout: 'ይህ የእርስዎ ገንዘብ ስለሆነ ሌላ ገምጋሚ ሊያስተናግዱት ይገባል።',
  payout_not_pending: 'ይህ አስቀድሞ ተይዟል። በድጋሚ አያስተላልፉ።',
  payout_not_sent: 'ይህ የዝውውር ውጤት እየጠበቀ አይደለም።',
  payout_held: 'ይህ ታግዷል። መጀመሪያ እገዳውን ያንሱ።',
  payout_not_held: 'እገዳው አስቀድሞ ተነስቷል።',
  payout_claimed_by_other: 'ሌላ ገምጋሚ እየላኩት ነው። ከ{{takeoverAt}} ጀምሮ መረከብ ይችላሉ።',
  payout_account_recently_changed: 'አባሉ የመቀበያ ሂሳባቸውን ቀይረዋል። ከ{{unblockAt}} ጀምሮ መላክ ይቻላል።',
  shortfall_not_acknowledged: 'እቁቡ {{shortfallAmount}} ይጎድለዋል። ቢሆንም ለመላክ ሳጥኑ ላይ ምልክት ያድርጉ።',
  transfer_reference_required: 'ከባንኩ ወይም ከዋሌቱ ያገኙትን ማጣቀሻ ቁጥር ያስገቡ።',
  transfer_reference_reused: 'ይህ ማጣቀሻ ቁጥር የሌላ ዝውውር ነው። እንደገና ያረጋግጡ።',
  bank_account_number_invalid:
    'ከ{{minimumDigitCount}} እስከ {{maximumDigitCount}} አሃዝ ያለው የሂሳብ ቁጥር ያስገቡ።',
};
