//! Text and shapes on a page, and their serialization with printpdf.

use std::collections::{BTreeMap, BTreeSet};

use printpdf::{
    DateTime, FontId, LinePoint, Op, PaintMode, PdfDocument, PdfFont, PdfFontHandle, PdfPage,
    PdfSaveOptions, Point, Polygon, PolygonRing, Pt, WindingOrder,
};

use super::colors::Color;
use super::fonts::{Font, Weight};
use crate::domain::Timestamp;

pub const PAGE_WIDTH: f32 = 595.0;
pub const PAGE_HEIGHT: f32 = 842.0;

/// The distance from a corner to the control points of the Bézier curve that rounds it, in radii.
const CORNER_CONTROL_RATIO: f32 = 0.4477;

#[derive(Clone, Copy)]
pub struct TextStyle {
    pub font: Font,
    pub color: Color,
}

impl TextStyle {
    pub const fn new(weight: Weight, size: f32, color: Color) -> Self {
        let font = Font { weight, size };
        Self { font, color }
    }
}

#[derive(Default)]
pub struct Canvas {
    operations: Vec<Op>,
    used_characters: BTreeMap<Weight, BTreeSet<char>>,
}

impl Canvas {
    pub fn draw_text(&mut self, text: &str, left: f32, baseline: f32, style: TextStyle) {
        let Font { weight, size } = style.font;
        let text: String = text
            .chars()
            .map(|character| weight.replace_missing_glyph(character))
            .collect();
        let used_characters = self.used_characters.entry(weight).or_default();
        used_characters.extend(text.chars());

        let (col, pos) = (style.color.into(), convert_point(left, baseline));
        let (font, size) = (PdfFontHandle::External(get_font_id(weight)), Pt(size));
        let items = vec![text.into()];
        self.operations.extend([
            Op::SetFillColor { col },
            Op::StartTextSection,
            Op::SetFont { font, size },
            Op::SetTextCursor { pos },
            Op::ShowText { items },
            Op::EndTextSection,
        ]);
    }

    pub fn draw_right_aligned_text(
        &mut self,
        text: &str,
        right: f32,
        baseline: f32,
        style: TextStyle,
    ) {
        self.draw_text(
            text,
            right - style.font.measure_width(text),
            baseline,
            style,
        );
    }

    pub fn fill_polygon(&mut self, vertices: &[(f32, f32)], color: Color) {
        self.fill_path(vertices.iter().map(|&(x, y)| (x, y, false)), color);
    }

    pub fn fill_rectangle(&mut self, (left, top): (f32, f32), size: (f32, f32), color: Color) {
        let (right, bottom) = (left + size.0, top + size.1);
        let corners = [(left, top), (right, top), (right, bottom), (left, bottom)];
        self.fill_polygon(&corners, color);
    }

    pub fn fill_rounded_rectangle(
        &mut self,
        (left, top): (f32, f32),
        size: (f32, f32),
        radius: f32,
        color: Color,
    ) {
        let (right, bottom) = (left + size.0, top + size.1);
        let control = radius * CORNER_CONTROL_RATIO;
        // Clockwise: each corner, with the direction of the edge that arrives at it.
        let corners = [
            (right, top, 1.0, 0.0),
            (right, bottom, 0.0, 1.0),
            (left, bottom, -1.0, 0.0),
            (left, top, 0.0, -1.0),
        ];
        let points = corners.into_iter().flat_map(|(x, y, dx, dy)| {
            [
                (x - dx * radius, y - dy * radius, false),
                (x - dx * control, y - dy * control, true),
                (x - dy * control, y + dx * control, true),
                (x - dy * radius, y + dx * radius, false),
            ]
        });
        self.fill_path(points, color);
    }

    pub fn fill_circle(&mut self, (x, y): (f32, f32), radius: f32, color: Color) {
        let size = (2.0 * radius, 2.0 * radius);
        self.fill_rounded_rectangle((x - radius, y - radius), size, radius, color);
    }

    /// Each of `points` is `(x, y, is_control_point)`.
    fn fill_path(&mut self, points: impl Iterator<Item = (f32, f32, bool)>, color: Color) {
        let points = points.map(|(x, y, bezier)| LinePoint {
            p: convert_point(x, y),
            bezier,
        });
        let polygon = Polygon {
            rings: vec![PolygonRing {
                points: points.collect(),
            }],
            mode: PaintMode::Fill,
            winding_order: WindingOrder::NonZero,
        };
        let col = color.into();
        self.operations
            .extend([Op::SetFillColor { col }, Op::DrawPolygon { polygon }]);
    }
}

/// PDF measures from the bottom left.
fn convert_point(x: f32, y: f32) -> Point {
    Point {
        x: Pt(x),
        y: Pt(PAGE_HEIGHT - y),
    }
}

fn get_font_id(weight: Weight) -> FontId {
    FontId(weight.get_font_name().to_owned())
}

pub fn serialize_pages(
    pages: Vec<Canvas>,
    title: &str,
    created_at: Timestamp,
) -> anyhow::Result<Vec<u8>> {
    let mut document = PdfDocument::new(title);
    let date = DateTime::from_unix_timestamp(created_at.to_date_time().timestamp())
        .map_err(anyhow::Error::msg)?;
    let info = &mut document.metadata.info;
    (
        info.creation_date,
        info.modification_date,
        info.metadata_date,
    ) = (date, date, date);
    info.author = "Zur".to_owned();

    let mut used_characters: BTreeMap<Weight, BTreeSet<char>> = BTreeMap::new();
    for page in pages {
        for (weight, characters) in page.used_characters {
            used_characters
                .entry(weight)
                .or_default()
                .extend(characters);
        }
        let (width, height) = (Pt(PAGE_WIDTH).into(), Pt(PAGE_HEIGHT).into());
        let page = PdfPage::new(width, height, page.operations);
        document.pages.push(page);
    }
    for (weight, characters) in used_characters {
        let font = PdfFont::new(weight.create_subset(&characters)?);
        document
            .resources
            .fonts
            .map
            .insert(get_font_id(weight), font);
    }
    Ok(document.save(&PdfSaveOptions::default(), &mut Vec::new()))
}
