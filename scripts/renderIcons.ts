import { readFileSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { SKY_COLORS } from '@/theme/colors';

import { findChromium } from '../e2e/support/findChromium';

interface IconSpecification {
  name: string;
  source: 'mark' | 'mark-monochrome';
  sizePx: number;
  /** The width of the mark relative to the image. */
  markWidthPct: number;
  /** CSS declarations for the mark's box. */
  markStyle?: string;
}

const ASSETS_DIRECTORY = path.resolve(__dirname, '../assets');
const NAVY_BACKGROUND = `background: ${SKY_COLORS.navy};`;

/** A launcher can mask an adaptive icon down to a circle of 61% of its width. */
const ICONS: IconSpecification[] = [
  {
    name: 'icon',
    source: 'mark',
    sizePx: 1024,
    markWidthPct: 100,
    markStyle: NAVY_BACKGROUND,
  },
  {
    name: 'adaptive-icon-foreground',
    source: 'mark',
    sizePx: 1024,
    markWidthPct: 60,
  },
  {
    name: 'adaptive-icon-monochrome',
    source: 'mark-monochrome',
    sizePx: 1024,
    markWidthPct: 60,
  },
  {
    name: 'splash-icon',
    source: 'mark',
    sizePx: 1024,
    markWidthPct: 75,
    markStyle: `${NAVY_BACKGROUND} border-radius: 26%;`,
  },
  {
    name: 'notification-icon',
    source: 'mark-monochrome',
    sizePx: 96,
    markWidthPct: 125,
  },
];

function createIconHtml({
  source,
  markWidthPct,
  markStyle = '',
}: IconSpecification): string {
  const sourcePath = path.join(ASSETS_DIRECTORY, 'source', `${source}.svg`);
  return `<!doctype html>
    <style>
      svg {
        position: fixed;
        inset: ${(100 - markWidthPct) / 2}%;
        width: ${markWidthPct}%;
        height: ${markWidthPct}%;
        ${markStyle}
      }
    </style>
    ${readFileSync(sourcePath, 'utf8')}`;
}

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage();
    for (const icon of ICONS) {
      await page.setViewportSize({ width: icon.sizePx, height: icon.sizePx });
      await page.setContent(createIconHtml(icon));
      await page.screenshot({
        path: path.join(ASSETS_DIRECTORY, `${icon.name}.png`),
        omitBackground: true,
      });
    }
  } finally {
    await browser.close();
  }
}

void renderIcons();
