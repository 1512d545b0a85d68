import type { recordsErrors as english } from '@/i18n/en/errors/records';
import type { Translation } from '@/i18n/types';

export const recordsErrors: Translation<typeof english> = {
  date_range_invalid: 'የመጀመሪያው ቀን ከመጨረሻው ቀን በኋላ መሆን የለበትም።',
  statement_too_large: 'ይህ የጊዜ ክልል ከ{{maximumRowCount}} መስመሮች በላይ አሉት። አጠር ያለ ክልል ይምረጡ።',
  too_many_statements: 'በቀን {{maximumCount}} መግለጫዎች ማውጣት ይችላሉ። እባክዎ ነገ እንደገና ይሞክሩ።',
};
