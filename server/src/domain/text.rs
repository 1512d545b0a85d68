//! Normalization and length limits of the text that members type.

use std::ops::RangeInclusive;

use serde::Serialize;
use unicode_normalization::UnicodeNormalization;
use utoipa::ToSchema;

#[derive(Debug, PartialEq, thiserror::Error, Serialize, ToSchema)]
#[serde(tag = "code")]
pub enum TextError {
    #[error("{field} must have at least {minimum_length} characters")]
    #[serde(rename = "text_too_short", rename_all = "camelCase")]
    TooShort {
        field: &'static str,
        minimum_length: usize,
    },
    #[error("{field} must have at most {maximum_length} characters")]
    #[serde(rename = "text_too_long", rename_all = "camelCase")]
    TooLong {
        field: &'static str,
        maximum_length: usize,
    },
}

/// Normalizes one line of text and checks its length in characters. `field` is the JSON name.
pub fn parse_line(
    field: &'static str,
    input: &str,
    length_range: RangeInclusive<usize>,
) -> Result<String, TextError> {
    check_length(field, normalize_line(input), length_range)
}

/// Like [`parse_line`], but keeps line breaks.
pub fn parse_paragraphs(
    field: &'static str,
    input: &str,
    length_range: RangeInclusive<usize>,
) -> Result<String, TextError> {
    let lines: Vec<String> = input.lines().map(normalize_line).collect();
    check_length(field, lines.join("\n").trim().to_owned(), length_range)
}

/// Composes characters (NFC), drops invisible ones and collapses whitespace.
pub fn normalize_line(input: &str) -> String {
    let visible: String = input
        .nfc()
        .filter(|character| !is_invisible_character(*character))
        .collect();
    let words = visible
        .split_whitespace()
        .filter(|word| !word.chars().all(is_shaping_character));
    words.collect::<Vec<_>>().join(" ")
}

/// Drops the spaces and hyphens that people put in a code or a number, the dashes that keyboards
/// substitute for them, and invisible characters.
pub fn remove_separators(input: &str) -> String {
    input.replace(
        |character: char| {
            character.is_whitespace()
                || is_invisible_character(character)
                || matches!(character, '-' | '\u{2010}'..='\u{2015}')
        },
        "",
    )
}

/// Control characters, the soft hyphens, zero-width spaces and direction marks that come with
/// pasted text, and the Hangul filler, which people paste to leave a name blank.
fn is_invisible_character(character: char) -> bool {
    (character.is_control() && !character.is_whitespace())
        || matches!(
            character,
            '\u{AD}' | '\u{200B}' | '\u{200E}' | '\u{200F}' | '\u{202A}'..='\u{202E}' | '\u{2060}'..='\u{2069}' | '\u{3164}' | '\u{FEFF}'
        )
}

/// Joiners and variation selectors change how emoji and some scripts look, and show nothing alone.
fn is_shaping_character(character: char) -> bool {
    matches!(character, '\u{200C}' | '\u{200D}' | '\u{FE00}'..='\u{FE0F}')
}

fn check_length(
    field: &'static str,
    text: String,
    length_range: RangeInclusive<usize>,
) -> Result<String, TextError> {
    let (minimum_length, maximum_length) = length_range.into_inner();
    let length = text.chars().count();
    if length < minimum_length {
        return Err(TextError::TooShort {
            field,
            minimum_length,
        });
    }
    if length > maximum_length {
        return Err(TextError::TooLong {
            field,
            maximum_length,
        });
    }
    Ok(text)
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn line_drops_direction_marks_and_collapses_whitespace() {
        assert_eq!(
            normalize_line(" \u{202A}Bole\t\n Traders\u{202C} "),
            "Bole Traders"
        );
    }

    #[test]
    fn line_keeps_a_joiner_only_inside_a_word() {
        assert_eq!(normalize_line("\u{200D} 👩\u{200D}🌾"), "👩\u{200D}🌾");
    }

    #[test]
    fn length_counts_characters_not_bytes() {
        assert_eq!(parse_line("name", "እቁብ", 3..=3), Ok("እቁብ".to_owned()));
    }

    #[test]
    fn blank_line_is_too_short() {
        let expected_error = TextError::TooShort {
            field: "name",
            minimum_length: 1,
        };

        assert_eq!(
            parse_line("name", " \u{AD}\u{200B}\u{3164} ", 1..=60),
            Err(expected_error)
        );
    }

    #[test]
    fn paragraphs_keep_line_breaks() {
        let text = parse_paragraphs("description", "One \r\nTwo\n", 0..=500);

        assert_eq!(text, Ok("One\nTwo".to_owned()));
    }
}
