import type { lock as english } from '@/i18n/en/lock';
import type { Translation } from '@/i18n/types';

export const lock: Translation<typeof english> = {
  title: 'ዙር ተቆልፏል',
  message: 'ቁጠባዎን ለማየት የጣት አሻራዎን ወይም ፊትዎን ይጠቀሙ።',
  notEnrolled: 'በዚህ ስልክ ላይ የተመዘገበ የጣት አሻራ ወይም ፊት የለም። በኮድ ይክፈቱ።',
  failed: 'ልናውቅዎ አልቻልንም። እንደገና ይሞክሩ ወይም ኮድ ይጠቀሙ።',
  prompt: 'ዙርን ይክፈቱ',
  unlock: 'ይክፈቱ',
  useCode: 'ኮድ ይላክልኝ',
};
