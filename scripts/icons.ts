// Draws the app's icons into assets/images: the dial around a gamepad. Run with `npm run icons`.
import { chromium } from "@playwright/test";

import { launchOptions } from "./chromium";

import palette from "@/constants/palette.json";

interface Icon {
  name: string;
  pixels: number;
  /** The share of the picture that the mark takes. */
  scale: number;
  ring: string;
  ground?: string;
}

const ICONS: Icon[] = [
  { name: "icon", pixels: 1024, scale: 0.72, ring: palette.accent, ground: palette.ground },
  { name: "adaptive-icon", pixels: 1024, scale: 0.5, ring: palette.accent },
  { name: "notification-icon", pixels: 96, scale: 0.92, ring: palette.text },
];

const page = ({ scale, ring, ground = "none" }: Icon): string => `
  <body style="margin:0;background:${ground}">
    <svg viewBox="-50 -50 100 100" style="display:block">
      <g transform="scale(${scale})" fill="${palette.text}">
        <path d="M0-44A44 44 0 1 1-38.1-22" fill="none" stroke="${ring}" stroke-width="12" stroke-linecap="round"/>
        <mask id="buttons">
          <rect x="-50" y="-50" width="100" height="100"/>
          <path d="M-18-3h10M-13-8v10M10 0h0M16-6h0" stroke="black" stroke-width="4.4" stroke-linecap="round"/>
        </mask>
        <path d="M-13-16h26q11 0 13 12l2 12c1 9-9 12-14 5l-3-4h-22l-3 4c-5 7-15 4-14-5l2-12q2-12 13-12z" mask="url(#buttons)"/>
      </g>
    </svg>
  </body>`;

async function drawIcons(): Promise<void> {
  const browser = await chromium.launch(launchOptions);
  for (const icon of ICONS) {
    const tab = await browser.newPage({ viewport: { width: icon.pixels, height: icon.pixels } });
    await tab.setContent(page(icon));
    await tab.screenshot({ path: `assets/images/${icon.name}.png`, omitBackground: !icon.ground });
  }
  await browser.close();
}

void drawIcons();
