//! The branding around the content of each page.

use std::f32::consts::TAU;

use super::canvas::{Canvas, PAGE_HEIGHT, PAGE_WIDTH, TextStyle};
use super::colors::{BORDER, DEEP_GREEN, GOLD, GREEN, GREEN_TINT, MUTED_TEXT, SAGE, WHITE};
use super::fonts::Weight::{Bold, Regular};

pub const MARGIN: f32 = 44.0;
pub const CONTENT_WIDTH: f32 = PAGE_WIDTH - 2.0 * MARGIN;
pub const CONTENT_RIGHT: f32 = PAGE_WIDTH - MARGIN;
pub const CONTENT_BOTTOM: f32 = PAGE_HEIGHT - 62.0;

const BAND_HEIGHT: f32 = 9.0;
const DIAMOND_COUNT: u8 = 45;
const RING_SHARE_COUNT: u8 = 10;

pub struct Letterhead {
    pub title: &'static str,
    pub number: String,
}

/// The key figure of a document, such as the amount paid.
pub struct Headline {
    pub label: &'static str,
    pub text: String,
    pub size: f32,
}

impl Letterhead {
    /// Returns the top of the content.
    pub fn draw_first_header(&self, page: &mut Canvas, headline: &Headline) -> f32 {
        let height = 176.0;
        page.fill_rectangle((0.0, 0.0), (PAGE_WIDTH, height), GREEN);
        draw_woven_band(page, height);

        draw_ring_mark(page, (MARGIN + 19.0, 55.0), 16.0);
        page.draw_text(
            "Zur",
            MARGIN + 50.0,
            55.0,
            TextStyle::new(Bold, 20.0, WHITE),
        );
        let caption_style = TextStyle::new(Regular, 11.0, GREEN_TINT);
        page.draw_text("ዙር", MARGIN + 50.0, 71.0, caption_style);

        let title_style = TextStyle::new(Bold, 16.0, WHITE);
        page.draw_right_aligned_text(self.title, CONTENT_RIGHT, 54.0, title_style);
        page.draw_right_aligned_text(&self.number, CONTENT_RIGHT, 71.0, caption_style);

        let headline_style = TextStyle::new(Bold, headline.size, WHITE);
        page.draw_text(headline.label, MARGIN, 146.0 - headline.size, caption_style);
        page.draw_text(&headline.text, MARGIN, 152.0, headline_style);
        height + BAND_HEIGHT + 26.0
    }

    /// Returns the top of the content.
    pub fn draw_continuation_header(&self, page: &mut Canvas) -> f32 {
        draw_ring_mark(page, (MARGIN + 9.0, 40.0), 8.0);
        page.draw_text(
            "Zur",
            MARGIN + 25.0,
            44.0,
            TextStyle::new(Bold, 12.0, GREEN),
        );
        let style = TextStyle::new(Regular, 9.0, MUTED_TEXT);
        page.draw_right_aligned_text(&self.format_name(), CONTENT_RIGHT, 44.0, style);
        66.0
    }

    pub fn draw_footer(&self, page: &mut Canvas, note: &str, page_number: &str) {
        let style = TextStyle::new(Regular, 8.0, MUTED_TEXT);
        let baseline = PAGE_HEIGHT - 34.0;
        page.fill_rectangle((MARGIN, baseline - 14.0), (CONTENT_WIDTH, 0.5), BORDER);
        page.draw_text(note, MARGIN, baseline, style);
        page.draw_right_aligned_text(page_number, CONTENT_RIGHT, baseline, style);
    }

    pub fn format_name(&self) -> String {
        format!("{} {}", self.title, self.number)
    }
}

fn draw_ring_mark(page: &mut Canvas, (x, y): (f32, f32), radius: f32) {
    for index in 0..RING_SHARE_COUNT {
        let angle = TAU * f32::from(index) / f32::from(RING_SHARE_COUNT);
        let center = (x + radius * angle.sin(), y - radius * angle.cos());
        match index {
            1 => page.fill_circle(center, radius * 0.28, GOLD),
            _ => page.fill_circle(center, radius * 0.17, SAGE),
        }
    }
}

fn draw_woven_band(page: &mut Canvas, top: f32) {
    page.fill_rectangle((0.0, top), (PAGE_WIDTH, BAND_HEIGHT), DEEP_GREEN);
    let y = top + BAND_HEIGHT / 2.0;
    for index in 0..DIAMOND_COUNT {
        let x = (f32::from(index) + 0.5) * PAGE_WIDTH / f32::from(DIAMOND_COUNT);
        let vertices = [(x - 4.0, y), (x, y - 3.0), (x + 4.0, y), (x, y + 3.0)];
        page.fill_polygon(&vertices, if index % 2 == 0 { GOLD } else { SAGE });
    }
}
