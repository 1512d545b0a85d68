//! The form in which group names and search queries are compared.

use super::text::normalize_line;

/// The first and last letter of an Ethiopic series, and the first letter of its homophone.
const HOMOPHONE_SERIES: [(char, char, char); 5] = [
    ('ሐ', 'ሗ', 'ሀ'),
    ('ኀ', 'ኇ', 'ሀ'),
    ('ሠ', 'ሧ', 'ሰ'),
    ('ዐ', 'ዖ', 'አ'),
    ('ፀ', 'ፇ', 'ጸ'),
];

/// iOS types a curly apostrophe where Android types a straight one.
const APOSTROPHES: [char; 4] = ['\'', '‘', '’', 'ʼ'];
const ETHIOPIC_WORDSPACE: char = '፡';

/// Folds case, word separators and the Amharic letters that sound alike, and drops apostrophes.
pub fn fold_search_text(text: &str) -> String {
    let words = text
        .replace(APOSTROPHES, "")
        .replace(ETHIOPIC_WORDSPACE, " ");
    normalize_line(&words)
        .to_lowercase()
        .chars()
        .map(fold_homophone)
        .collect()
}

fn fold_homophone(letter: char) -> char {
    HOMOPHONE_SERIES
        .into_iter()
        .find_map(|(first, last, homophone)| {
            let vowel_index = (first..=last).position(|candidate| candidate == letter)?;
            (homophone..).nth(vowel_index)
        })
        .unwrap_or(letter)
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn each_series_folds_vowel_by_vowel() {
        let cases = [
            ("ሐሑሒሓሔሕሖ", "ሀሁሂሃሄህሆ"),
            ("ኀኁኂኃኄኅኆ", "ሀሁሂሃሄህሆ"),
            ("ሠሡሢሣሤሥሦሧ", "ሰሱሲሳሴስሶሷ"),
            ("ዐዑዒዓዔዕዖ", "አኡኢኣኤእኦ"),
            ("ፀፁፂፃፄፅፆ", "ጸጹጺጻጼጽጾ"),
        ];

        for (input, expected) in cases {
            assert_eq!(fold_search_text(input), expected);
        }
    }

    #[test]
    fn apostrophes_are_dropped() {
        for input in ["Women's", "Women’s", "Womens"] {
            assert_eq!(fold_search_text(input), "womens");
        }
    }

    #[test]
    fn ethiopic_wordspace_is_a_space() {
        assert_eq!(fold_search_text("የቢሮ፡ እቁብ፡"), "የቢሮ እቁብ");
    }

    #[test]
    fn other_ethiopic_letters_are_unchanged() {
        assert_eq!(fold_search_text("የመርካቶ ነጋዴዎች"), "የመርካቶ ነጋዴዎች");
    }
}
