import type { commonErrors as english } from '../../en/errors/common';
import type { Translation } from '../../types';

export const commonErrors: Translation<typeof english> = {
  unknown: 'ችግር ተፈጥሯል። እባክዎ እንደገና ይሞክሩ።',
  network_unreachable: 'ከዙር ጋር መገናኘት አልተቻለም። ግንኙነትዎን አረጋግጠው እንደገና ይሞክሩ።',
  amount_invalid: 'መጠኑን በብር ያስገቡ፤ ለምሳሌ 1,500 ወይም 86.40።',
  amount_ambiguous: 'ለሺዎች ኮማ፣ ለሳንቲም ቢበዛ ሁለት አሃዝ ይጠቀሙ፤ ለምሳሌ 1,500.50።',
  amount_not_positive: 'ከ0 በላይ የሆነ መጠን ያስገቡ።',
  amount_digits_unsupported: 'መጠኑን ከ0 እስከ 9 ባሉት አሃዞች ይጻፉ።',
  amount_too_large: 'መጠኑ በጣም ትልቅ ነው።',
  phone_invalid_length: 'የቁጥሩን 9 አሃዞች በሙሉ ያስገቡ፤ ለምሳሌ 91 123 4567።',
  phone_invalid_characters: 'ቁጥሩን ከ0 እስከ 9 ባሉት አሃዞች ይጻፉ።',
  phone_not_mobile: 'የሞባይል ቁጥር ያስገቡ። በ09፣ በ08 ወይም በ07 ይጀምራል።',
  phone_country_unsupported: 'ዙር የሚሠራው በኢትዮጵያ ስልክ ቁጥሮች (+251) ብቻ ነው።',
};
