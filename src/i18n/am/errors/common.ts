import type { commonErrors as english } from '@/i18n/en/errors/common';
import type { Translation } from '@/i18n/types';

export const commonErrors: Translation<typeof english> = {
  unknown: 'ችግር ተፈጥሯል። እባክዎ እንደገና ይሞክሩ።',
  network_unreachable: 'ከዙር ጋር መገናኘት አልተቻለም። ግንኙነትዎን አረጋግጠው እንደገና ይሞክሩ።',
  unexpected_response: 'ዙር ለጊዜው በትክክል ምላሽ እየሰጠ አይደለም። እባክዎ ትንሽ ቆይተው ይሞክሩ።',
  internal_error: 'በእኛ በኩል ችግር ተፈጥሯል። እባክዎ ትንሽ ቆይተው ይሞክሩ።',
  unauthenticated: 'ከመለያዎ ወጥተዋል። እባክዎ እንደገና ይግቡ።',
  forbidden: 'ይህን ለማድረግ ፈቃድ የለዎትም።',
  not_found: 'ይህ አልተገኘም፤ ወይም ለእርስዎ ክፍት አይደለም።',
  request_invalid: 'ዙር ጥያቄውን ማንበብ አልቻለም። ያስገቡትን ያረጋግጡ ወይም መተግበሪያውን ያዘምኑ።',
  request_too_large: 'በአንድ ጊዜ ለመላክ በጣም ብዙ ነው።',
  request_timed_out: 'ግንኙነቱ ለጊዜው በጣም ደካማ ነው። እባክዎ እንደገና ይሞክሩ።',
  idempotency_key_reused: 'ቀደም ብለው የላኩት ተሳክቷል፤ የመጨረሻ ለውጦችዎ ግን አልተካተቱም። ተመልሰው ይመልከቱት።',
  value_out_of_range: 'ከ{{minimum}} እስከ {{maximum}} ያለ ቁጥር ያስገቡ።',
  rate_limited: 'ሙከራዎች በዝተዋል። ትንሽ ቆይተው እንደገና ይሞክሩ።',
  text_too_short: 'ቢያንስ {{minimumLength}} ፊደላት ያስገቡ።',
  text_too_long: 'ቢበዛ {{maximumLength}} ፊደላት ይጠቀሙ።',
  amount_invalid: 'መጠኑን በብር ያስገቡ፤ ለምሳሌ 1,500 ወይም 86.40።',
  amount_ambiguous: 'ለሺዎች ኮማ፣ ለሳንቲም ቢበዛ ሁለት አሃዝ ይጠቀሙ፤ ለምሳሌ 1,500.50።',
  amount_not_positive: 'ከ0 በላይ የሆነ መጠን ያስገቡ።',
  amount_digits_unsupported: 'መጠኑን ከ0 እስከ 9 ባሉት አሃዞች ይጻፉ።',
  amount_too_large: 'መጠኑ በጣም ትልቅ ነው።',
  phone_invalid_length: 'የቁጥሩን 9 አሃዞች በሙሉ ያስገቡ፤ ለምሳሌ 91 123 4567።',
  phone_invalid: 'ቁጥሩን ከ0 እስከ 9 ባሉት አሃዞች ይጻፉ።',
  phone_not_mobile: 'የሞባይል ቁጥር ያስገቡ። በ09፣ በ08 ወይም በ07 ይጀምራል።',
  phone_country_unsupported: 'ዙር የሚሠራው በኢትዮጵያ ስልክ ቁጥሮች (+251) ብቻ ነው።',
};
