import type { groupForm as english } from '@/i18n/en/groupForm';
import type { Translation } from '@/i18n/types';

export const groupForm: Translation<typeof english> = {
  createTitle: 'አዲስ እቁብ',
  editTitle: 'እቁቡን ያስተካክሉ',
  stepLabel: 'ደረጃ {{number}} ከ{{total}}፦ {{name}}',
  steps: { about: 'ስለ እቁቡ', shares: 'ድርሻዎች', dates: 'ቀኖች', summary: 'ማጠቃለያ' },
  name: { label: 'የእቁቡ ስም', placeholder: 'ለምሳሌ፦ የመርካቶ ነጋዴዎች' },
  description: {
    label: 'መግለጫ (ግዴታ አይደለም)',
    placeholder: 'እቁቡ ለማን ነው? ለምንስ ይቆጥባሉ?',
    length: '{{length}} ከ{{maximum}} ፊደላት',
  },
  visibility: {
    label: 'ማን መቀላቀል ይችላል',
    private: 'የመቀላቀያ ኮድዎ ያላቸው ይጠይቃሉ፤ እያንዳንዱን እርስዎ ያጸድቃሉ።',
    public: 'ማንኛውም ሰው ከ«ያስሱ»። መጀመሪያ ገምጋሚ እቁቡን ያረጋግጣሉ።',
  },
  shareAmount: { label: 'የአንድ ድርሻ መጠን', hint: 'አንድ ድርሻ በየዙሩ የሚከፍለው።' },
  totalShares: {
    label: 'ጠቅላላ ድርሻዎች',
    hint: 'ከ{{minimum}} እስከ {{maximum}}። እያንዳንዱ ድርሻ አንድ ጊዜ ስለሚወጣለት የዙሮቹም ብዛት ይኸው ነው።',
  },
  maxSharesPerMember: { label: 'የአንድ አባል ገደብ', hint: 'አንድ ሰው ቢበዛ የሚይዘው ድርሻ' },
  organizerShareCount: { label: 'የእኔ ድርሻዎች', hint: 'ቢያንስ አንድ ይይዛሉ' },
  pot: { label: 'የየዙሩ የእቁብ መጠን', formula: '{{amount}} × {{shares}}' },
  cycle: { label: 'አባላት በየስንት ጊዜው ይከፍላሉ' },
  startDate: { label: 'የሚጀመርበት ቀን', hint: 'የመጀመሪያው መዋጮና ዕጣ ቀን (እ.ኤ.አ.)።' },
  drawTime: {
    label: 'የዕጣ ሰዓት',
    hint: {
      night: 'በኢትዮጵያ ሰዓት አቆጣጠር ከሌሊቱ {{time}} ማለት ነው።',
      morning: 'በኢትዮጵያ ሰዓት አቆጣጠር ከጠዋቱ {{time}} ማለት ነው።',
      afternoon: 'በኢትዮጵያ ሰዓት አቆጣጠር ከቀኑ {{time}} ማለት ነው።',
      evening: 'በኢትዮጵያ ሰዓት አቆጣጠር ከምሽቱ {{time}} ማለት ነው።',
    },
  },
  summary: {
    schedule: 'መርሐ ግብር',
    myContribution: 'በየዙሩ የሚከፍሉት',
    acceptanceNotice:
      'መጠኑን፣ ዑደቱን ወይም ጠቅላላ ድርሻውን ከቀየሩ፣ ወይም የመጀመሪያውን ዕጣ ካስቀደሙ፣ እቁቡ ከመጀመሩ በፊት ሁሉም አባላት እንደገና መቀበል አለባቸው።',
    reviewNotice:
      'ስሙን፣ መግለጫውን፣ መጠኑን፣ ዑደቱን ወይም ጠቅላላ ድርሻውን ከቀየሩ ገምጋሚ እንደገና እስኪያጸድቁት እቁቡ በ«ያስሱ» ውስጥ አይታይም።',
    publicNotice: 'ይፋዊ እቁብን ማንም ከመቀላቀሉ በፊት ገምጋሚ ያጣሩታል። መልስ እስኪሰጡ ማስተካከል አይችሉም።',
  },
  actions: {
    previous: 'ቀዳሚ',
    create: 'እቁቡን ይፍጠሩ',
    saveChanges: 'ለውጦቹን ያስቀምጡ',
    saveDraft: 'እንደ ረቂቅ ያስቀምጡ',
  },
  saved: { draft: 'ረቂቁ ተቀምጧል', changes: 'ለውጦቹ ተቀምጠዋል' },
  discard: {
    title: 'ሳያስቀምጡ ይወጣሉ?',
    message: 'ያስገቡት መረጃ ይጠፋል።',
    confirm: 'ሳያስቀምጡ ይውጡ',
    keep: 'ማስተካከሉን ይቀጥሉ',
  },
};
