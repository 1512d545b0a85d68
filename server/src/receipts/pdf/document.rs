//! Blocks of content that flow down the pages.

use super::canvas::{Canvas, TextStyle, serialize_pages};
use super::colors::{MUTED_TEXT, SURFACE, TEXT};
use super::fonts::Weight::{Bold, Regular};
use super::labels::Labels;
use super::letterhead::{CONTENT_BOTTOM, CONTENT_WIDTH, Headline, Letterhead, MARGIN};
use crate::domain::Timestamp;
use crate::receipts::schemas::ReceiptSummary;

pub const LINE_HEIGHT: f32 = 14.0;
/// From the top of a line to its baseline.
pub const BASELINE_OFFSET: f32 = 10.5;
pub const BLOCK_SPACING: f32 = 24.0;
pub const CAPTION_STYLE: TextStyle = TextStyle::new(Regular, 9.0, MUTED_TEXT);

const CARD_PADDING: f32 = 16.0;
/// Fits a heading with the start of its table, or one row of fields.
const MIN_SECTION_HEIGHT: f32 = 110.0;

pub struct Document {
    pub page: Canvas,
    /// Where the next block starts on `page`.
    pub top: f32,
    previous_pages: Vec<Canvas>,
    letterhead: Letterhead,
    labels: &'static Labels,
    issued_at: Timestamp,
}

impl Document {
    pub fn new(
        receipt: &ReceiptSummary,
        title: &'static str,
        headline: &Headline,
        labels: &'static Labels,
    ) -> Self {
        let number = receipt.number.to_string();
        let letterhead = Letterhead { title, number };
        let mut page = Canvas::default();
        Self {
            top: letterhead.draw_first_header(&mut page, headline),
            page,
            previous_pages: Vec::new(),
            letterhead,
            labels,
            issued_at: receipt.issued_at,
        }
    }

    pub fn has_space(&self, height: f32) -> bool {
        self.top + height <= CONTENT_BOTTOM
    }

    pub fn start_page(&mut self) {
        self.previous_pages.push(std::mem::take(&mut self.page));
        self.top = self.letterhead.draw_continuation_header(&mut self.page);
    }

    /// A card of `(label, value)` pairs in two columns.
    pub fn add_fields(&mut self, fields: &[(&str, String)]) {
        self.start_section();
        let value_style = TextStyle::new(Bold, 10.5, TEXT);
        let column_width = (CONTENT_WIDTH - CARD_PADDING) / 2.0;

        let mut texts = Vec::new();
        let mut row_top = self.top + CARD_PADDING;
        for row in fields.chunks(2) {
            let mut row_bottom = row_top;
            for ((label, value), offset) in row.iter().zip([0.0, column_width]) {
                let left = MARGIN + CARD_PADDING + offset;
                let mut top = row_top;
                texts.push((*label, left, top, CAPTION_STYLE));
                for line in value_style
                    .font
                    .wrap_text(value, column_width - CARD_PADDING)
                {
                    top += LINE_HEIGHT + 1.0;
                    texts.push((line, left, top, value_style));
                }
                row_bottom = row_bottom.max(top + LINE_HEIGHT);
            }
            row_top = row_bottom + CARD_PADDING;
        }

        let size = (CONTENT_WIDTH, row_top - self.top);
        self.page
            .fill_rounded_rectangle((MARGIN, self.top), size, 10.0, SURFACE);
        for (text, left, top, style) in texts {
            self.page
                .draw_text(text, left, top + BASELINE_OFFSET, style);
        }
        self.top = row_top + BLOCK_SPACING;
    }

    fn start_section(&mut self) {
        if !self.has_space(MIN_SECTION_HEIGHT) {
            self.start_page();
        }
    }

    pub fn add_heading(&mut self, text: &str) {
        self.start_section();
        let style = TextStyle::new(Bold, 12.5, TEXT);
        self.page.draw_text(text, MARGIN, self.top + 12.0, style);
        self.top += 22.0;
    }

    pub fn add_note(&mut self, text: &str) {
        for line in CAPTION_STYLE.font.wrap_text(text, CONTENT_WIDTH) {
            if !self.has_space(LINE_HEIGHT) {
                self.start_page();
            }
            let baseline = self.top + BASELINE_OFFSET;
            self.page.draw_text(line, MARGIN, baseline, CAPTION_STYLE);
            self.top += LINE_HEIGHT;
        }
    }

    pub fn into_pdf(self) -> anyhow::Result<Vec<u8>> {
        let mut pages = self.previous_pages;
        pages.push(self.page);
        let page_count = pages.len();
        for (index, page) in pages.iter_mut().enumerate() {
            let page_number = (self.labels.format_page_number)(index + 1, page_count);
            self.letterhead
                .draw_footer(page, self.labels.footer_note, &page_number);
        }
        serialize_pages(pages, &self.letterhead.format_name(), self.issued_at)
    }
}
