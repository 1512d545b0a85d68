//! Noto Sans Ethiopic, which also has Latin letters: measuring, wrapping and subsetting.

use std::collections::BTreeSet;
use std::sync::LazyLock;

use allsorts::binary::read::ReadScope;
use allsorts::font_data::FontData;
use allsorts::subset::{CmapTarget, SubsetProfile, subset};
use anyhow::Context;
use printpdf::ParsedFont;

const MISSING_GLYPH_REPLACEMENT: char = '?';

static REGULAR_FONT: LazyLock<ParsedFont> = LazyLock::new(|| {
    parse_font(include_bytes!(
        "../../../assets/fonts/NotoSansEthiopic-Regular.ttf"
    ))
    .expect("the embedded regular font is invalid")
});
static BOLD_FONT: LazyLock<ParsedFont> = LazyLock::new(|| {
    parse_font(include_bytes!(
        "../../../assets/fonts/NotoSansEthiopic-Bold.ttf"
    ))
    .expect("the embedded bold font is invalid")
});

fn parse_font(bytes: &[u8]) -> Option<ParsedFont> {
    ParsedFont::from_bytes(bytes, 0, &mut Vec::new())
}

#[derive(Clone, Copy, PartialEq, Eq, PartialOrd, Ord)]
pub enum Weight {
    Regular,
    Bold,
}

impl Weight {
    pub fn get_font_name(self) -> &'static str {
        match self {
            Self::Regular => "NotoSansEthiopic-Regular",
            Self::Bold => "NotoSansEthiopic-Bold",
        }
    }

    fn get_font(self) -> &'static ParsedFont {
        match self {
            Self::Regular => &REGULAR_FONT,
            Self::Bold => &BOLD_FONT,
        }
    }

    /// Replaces a character that the font lacks, such as an emoji, which would break alignment.
    pub fn replace_missing_glyph(self, character: char) -> char {
        match self.get_font().lookup_glyph_index(character.into()) {
            Some(_) => character,
            None => MISSING_GLYPH_REPLACEMENT,
        }
    }

    /// The font reduced to `characters`. The whole font would add 150 KB to a document.
    pub fn create_subset(self, characters: &BTreeSet<char>) -> anyhow::Result<ParsedFont> {
        let font = self.get_font();
        let glyph_ids: BTreeSet<u16> = characters
            .iter()
            .filter_map(|&character| font.lookup_glyph_index(character.into()))
            .chain([0])
            .collect();
        let font_data = ReadScope::new(&font.original_bytes).read::<FontData>()?;
        let bytes = subset(
            &font_data.table_provider(0)?,
            &Vec::from_iter(glyph_ids),
            &SubsetProfile::Minimal,
            CmapTarget::Unicode,
        )?;
        Ok(ParsedFont {
            font_name: Some(self.get_font_name().to_owned()),
            ..parse_font(&bytes).context("cannot parse the font subset")?
        })
    }
}

#[derive(Clone, Copy)]
pub struct Font {
    pub weight: Weight,
    pub size: f32,
}

impl Font {
    pub fn measure_width(self, text: &str) -> f32 {
        let widths = text
            .chars()
            .map(|character| self.measure_character(character));
        widths.sum()
    }

    fn measure_character(self, character: char) -> f32 {
        let font = self.weight.get_font();
        let advance = font
            .lookup_glyph_index(self.weight.replace_missing_glyph(character).into())
            .and_then(|glyph_id| font.get_glyph_width(glyph_id));
        f32::from(advance.unwrap_or(0)) * self.size / f32::from(font.units_per_em)
    }

    /// Breaks `text` into at least one line: at spaces, or inside a word wider than `max_width`.
    pub fn wrap_text(self, text: &str, max_width: f32) -> Vec<&str> {
        let mut lines = Vec::new();
        let mut remainder = text;
        while let Some(overflow_index) = self.find_overflow_index(remainder, max_width) {
            let break_index = remainder[..overflow_index].rfind(' ');
            let (line, rest) = remainder.split_at(break_index.unwrap_or(overflow_index));
            lines.push(line);
            remainder = rest.trim_start();
        }
        if lines.is_empty() || !remainder.is_empty() {
            lines.push(remainder);
        }
        lines
    }

    /// The byte index of the first character, other than the first, that ends past `max_width`.
    fn find_overflow_index(self, text: &str, max_width: f32) -> Option<usize> {
        let mut width = 0.0;
        text.char_indices().find_map(|(index, character)| {
            width += self.measure_character(character);
            (index > 0 && width > max_width).then_some(index)
        })
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    const FONT: Font = Font {
        weight: Weight::Regular,
        size: 10.0,
    };

    #[test]
    fn text_wraps_at_the_last_space_that_fits() {
        let max_width = FONT.measure_width("Bole Taxi Dri");

        assert_eq!(
            FONT.wrap_text("Bole Taxi Drivers", max_width),
            ["Bole Taxi", "Drivers"]
        );
    }

    #[test]
    fn word_wider_than_the_line_breaks_between_characters() {
        let max_width = FONT.measure_width("መመ") + 1.0;

        assert_eq!(FONT.wrap_text("መመመመመ", max_width), ["መመ", "መመ", "መ"]);
    }

    #[test]
    fn missing_glyph_measures_as_its_replacement() {
        assert_eq!(FONT.measure_width("🎉"), FONT.measure_width("?"));
    }
}
