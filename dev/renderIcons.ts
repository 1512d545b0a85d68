// Renders the app's icons from the ring mark. Run with `npx tsx dev/renderIcons.ts`.
import { execFileSync } from 'node:child_process';

import { chromium } from '@playwright/test';

import { buildRingMarkCircles, RING_MARK_SIZE } from '@/theme/ringMark';
import { brandColors } from '@/theme/themes';

interface IconSpecification {
  name: string;
  pixelSize: number;
  /** The fraction of the image's width that the mark takes. */
  markScale: number;
  background?: string;
  /** Android draws a notification icon from its alpha channel alone. */
  isMonochrome?: boolean;
}

const ICONS: IconSpecification[] = [
  { name: 'icon', pixelSize: 1024, markScale: 0.72, background: brandColors.deepGreen },
  // A launcher's mask can crop all but the central 61%.
  { name: 'adaptive-icon', pixelSize: 1024, markScale: 0.5 },
  { name: 'splash-icon', pixelSize: 768, markScale: 0.92 },
  { name: 'notification-icon', pixelSize: 96, markScale: 0.92, isMonochrome: true },
];

/** Faint shares vanish at launcher size, so icons draw them larger and more opaque. */
const SHARE_RADIUS_SCALE = 1.25;
const MIN_SHARE_OPACITY = 0.25;

function buildIconSvg({ markScale, background = 'none', isMonochrome }: IconSpecification): string {
  const side = RING_MARK_SIZE / markScale;
  const origin = (RING_MARK_SIZE - side) / 2;
  const circles = buildRingMarkCircles().map(
    ({ cx, cy, r, fill, opacity }) =>
      `<circle cx="${cx}" cy="${cy}" r="${r * SHARE_RADIUS_SCALE}" fill="${isMonochrome ? brandColors.white : fill}" opacity="${Math.max(opacity, MIN_SHARE_OPACITY)}"/>`,
  );
  return `<svg viewBox="${origin} ${origin} ${side} ${side}" style="position:fixed;inset:0;background:${background}">${circles.join('')}</svg>`;
}

async function renderIcons(): Promise<void> {
  const executablePath = execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();
  const browser = await chromium.launch({ executablePath });
  const page = await browser.newPage();
  for (const icon of ICONS) {
    await page.setViewportSize({ width: icon.pixelSize, height: icon.pixelSize });
    await page.setContent(buildIconSvg(icon));
    await page.screenshot({ path: `assets/${icon.name}.png`, omitBackground: !icon.background });
  }
  await browser.close();
}

void renderIcons();
