//! The light palette of `LOOK.md`.

/// `0xRRGGBB`.
#[derive(Clone, Copy)]
pub struct Color(u32);

pub const GREEN: Color = Color(0x1A6B3C);
pub const DEEP_GREEN: Color = Color(0x0F3D24);
pub const GREEN_TINT: Color = Color(0xEAF3DE);
pub const SAGE: Color = Color(0x7FA088);
pub const GOLD: Color = Color(0xF5A623);
pub const WHITE: Color = Color(0xFFFFFF);
pub const SURFACE: Color = Color(0xF5F5F0);
pub const BORDER: Color = Color(0xD3D1C7);
pub const TEXT: Color = Color(0x1A1A18);
pub const MUTED_TEXT: Color = Color(0x6B6A64);

impl From<Color> for printpdf::Color {
    fn from(color: Color) -> Self {
        let [_, red, green, blue] = color.0.to_be_bytes().map(|byte| f32::from(byte) / 255.0);
        Self::Rgb(printpdf::Rgb::new(red, green, blue, None))
    }
}
