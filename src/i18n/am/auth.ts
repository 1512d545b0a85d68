import type { auth as english } from '@/i18n/en/auth';
import type { Translation } from '@/i18n/types';

export const auth: Translation<typeof english> = {
  welcome: {
    nameInOtherScript: 'Zur',
    title: 'እቁብዎ፣ በኪስዎ',
    message: 'ሁሉንም እቁቦች በአንድ ጊዜ ይክፈሉ፤ እያንዳንዱን ዕጣ በቀጥታ ይከታተሉ።',
    phoneLabel: 'ስልክ ቁጥር',
    phonePlaceholder: '91 123 4567',
    sendCode: 'ኮድ ይላክልኝ',
    codeHint: 'ባለ 6 አሃዝ ኮድ በጽሑፍ መልእክት እንልክልዎታለን።',
  },
  code: {
    title: 'ኮድዎን ያስገቡ',
    label: 'ባለ 6 አሃዝ ኮድ',
    sentTo: 'ባለ 6 አሃዝ ኮድ ወደዚህ ቁጥር ልከናል',
    lifetime: 'ለ5 ደቂቃ ያገለግላል። ለማንም አይስጡ።',
    paste: 'ይለጥፉ',
    resend: 'አዲስ ኮድ ይላክ',
    resendIn: 'አዲስ ኮድ ከ{{time}} በኋላ',
    resent: 'አዲስ ኮድ ተልኳል።',
    timeLeft: 'የቀረው ጊዜ',
    lockedTitle: 'ብዙ የተሳሳቱ ኮዶች ገብተዋል',
    lockedUntil: 'መለያዎን ለመጠበቅ ይህ ቁጥር እስከ {{time}} ድረስ ተቆልፏል።',
  },
  profile: {
    title: 'እንኳን ደህና መጡ',
    subtitle: 'ማን እንበልዎ?',
    nameLabel: 'ስምዎ',
    nameHint: 'የእቁቦችዎ አባላት ይህን ስም ያያሉ።',
    nameMissing: 'ስምዎን ያስገቡ።',
    languageLabel: 'ቋንቋ',
    languageHint: 'ለመተግበሪያው፣ ለማስታወሻዎችዎ እና ለደረሰኞችዎ።',
  },
  signOut: {
    action: 'ይውጡ',
    title: 'ከመለያዎ መውጣት ይፈልጋሉ?',
    message: 'መዝገቦችዎ ከዚህ ስልክ ይሰረዛሉ፤ ማስታወሻዎቹም ይቆማሉ። እቁቦችዎና ቁጠባዎ እንዳሉ ይቆያሉ።',
    offline: 'ኢንተርኔት ስለሌለ ይህ ስልክ እስኪያስወግዱት ድረስ «የገቡባቸው ስልኮች» ውስጥ ይቆያል።',
    confirm: 'ከዚህ ስልክ ይውጡ',
  },
};
