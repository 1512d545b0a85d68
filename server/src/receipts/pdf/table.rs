//! A table whose cells wrap and whose header repeats on each page.

use super::canvas::TextStyle;
use super::colors::{BORDER, DEEP_GREEN, GREEN_TINT, MUTED_TEXT, TEXT};
use super::document::{BASELINE_OFFSET, BLOCK_SPACING, Document, LINE_HEIGHT};
use super::fonts::Weight::{Bold, Regular};
use super::letterhead::{CONTENT_WIDTH, MARGIN};

const CELL_PADDING: f32 = 8.0;
const ROW_PADDING: f32 = 4.5;
const HEADER_STYLE: TextStyle = TextStyle::new(Bold, 8.5, MUTED_TEXT);
const BODY_STYLE: TextStyle = TextStyle::new(Regular, 9.5, TEXT);
const TOTAL_STYLE: TextStyle = TextStyle::new(Bold, 10.0, DEEP_GREEN);

pub struct Column {
    title: &'static str,
    /// Relative to the widths of the other columns.
    width: f32,
    is_right_aligned: bool,
}

impl Column {
    pub fn for_text(title: &'static str, width: f32) -> Self {
        Self {
            title,
            width,
            is_right_aligned: false,
        }
    }

    pub fn for_number(title: &'static str, width: f32) -> Self {
        Self {
            is_right_aligned: true,
            ..Self::for_text(title, width)
        }
    }
}

pub struct Table<'document, const COLUMN_COUNT: usize> {
    document: &'document mut Document,
    columns: [Column; COLUMN_COUNT],
}

impl<'document, const COLUMN_COUNT: usize> Table<'document, COLUMN_COUNT> {
    pub fn start(
        document: &'document mut Document,
        heading: &str,
        mut columns: [Column; COLUMN_COUNT],
    ) -> Self {
        let scale = CONTENT_WIDTH / columns.iter().map(|column| column.width).sum::<f32>();
        columns.iter_mut().for_each(|column| column.width *= scale);
        document.add_heading(heading);
        let mut table = Self { document, columns };
        table.add_header();
        table
    }

    pub fn add_row(&mut self, cells: [&str; COLUMN_COUNT]) {
        self.add_ruled_row(cells, BODY_STYLE);
    }

    pub fn end_with_total(mut self, cells: [&str; COLUMN_COUNT]) {
        let lines = self.wrap_cells(cells, TOTAL_STYLE);
        let height = measure_row_height(&lines) + 2.0 * ROW_PADDING;
        self.reserve_height(height + ROW_PADDING);
        self.document.top += ROW_PADDING;
        let (position, size) = ((MARGIN, self.document.top), (CONTENT_WIDTH, height));
        self.document
            .page
            .fill_rounded_rectangle(position, size, 6.0, GREEN_TINT);
        self.document.top += ROW_PADDING;
        self.draw_cells(&lines, TOTAL_STYLE);
        self.end();
    }

    pub fn end(self) {
        self.document.top += BLOCK_SPACING;
    }

    fn add_header(&mut self) {
        let titles = self.columns.each_ref().map(|column| column.title);
        self.add_ruled_row(titles, HEADER_STYLE);
    }

    fn add_ruled_row(&mut self, cells: [&str; COLUMN_COUNT], style: TextStyle) {
        let lines = self.wrap_cells(cells, style);
        self.reserve_height(measure_row_height(&lines));
        self.draw_cells(&lines, style);
        let position = (MARGIN, self.document.top);
        self.document
            .page
            .fill_rectangle(position, (CONTENT_WIDTH, 0.4), BORDER);
    }

    fn reserve_height(&mut self, height: f32) {
        if !self.document.has_space(height) {
            self.document.start_page();
            self.add_header();
        }
    }

    fn wrap_cells<'text>(
        &self,
        cells: [&'text str; COLUMN_COUNT],
        style: TextStyle,
    ) -> [Vec<&'text str>; COLUMN_COUNT] {
        std::array::from_fn(|index| {
            let max_width = self.columns[index].width - CELL_PADDING;
            style.font.wrap_text(cells[index], max_width)
        })
    }

    fn draw_cells(&mut self, cell_lines: &[Vec<&str>], style: TextStyle) {
        let page = &mut self.document.page;
        let mut left = MARGIN;
        for (column, lines) in self.columns.iter().zip(cell_lines) {
            let right = left + column.width;
            let mut baseline = self.document.top + ROW_PADDING + BASELINE_OFFSET;
            for line in lines.iter().filter(|line| !line.is_empty()) {
                if column.is_right_aligned {
                    page.draw_right_aligned_text(line, right - CELL_PADDING, baseline, style);
                } else {
                    page.draw_text(line, left + CELL_PADDING, baseline, style);
                }
                baseline += LINE_HEIGHT;
            }
            left = right;
        }
        self.document.top += measure_row_height(cell_lines);
    }
}

fn measure_row_height(cell_lines: &[Vec<&str>]) -> f32 {
    let line_count = cell_lines.iter().map(Vec::len).max().unwrap_or(1);
    line_count as f32 * LINE_HEIGHT + 2.0 * ROW_PADDING
}
