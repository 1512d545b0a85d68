import type { authErrors as english } from '@/i18n/en/errors/auth';
import type { Translation } from '@/i18n/types';

export const authErrors: Translation<typeof english> = {
  code_invalid: 'የኮዱን 6 አሃዞች በሙሉ ያስገቡ።',
  code_incorrect: 'ኮዱ ትክክል አይደለም። የቀሩ ሙከራዎች፦ {{remainingAttemptCount}}።',
  code_expired: 'የኮዱ ጊዜ አልፏል። አዲስ ኮድ ይጠይቁ።',
  phone_locked: 'ብዙ የተሳሳቱ ኮዶች ገብተዋል። {{unlockAt}} ላይ እንደገና ይሞክሩ።',
  too_many_code_requests: 'ብዙ ኮዶች ጠይቀዋል። {{retryAt}} ላይ እንደገና ይሞክሩ።',
  sms_unavailable: 'የጽሑፍ መልእክቱን መላክ አልቻልንም። ትንሽ ቆይተው እንደገና ይሞክሩ።',
};
