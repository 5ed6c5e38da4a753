// Renders every icon from assets/logo.svg. Run it with `npx tsx dev/commands/renderIcons.ts`.
import { readFileSync } from 'node:fs'
import path from 'node:path'
import { chromium } from '@playwright/test'
import { colors } from '../../src/theme/tokens'
import { getLaunchOptions } from './chromium'

const ROOT_DIRECTORY = path.join(__dirname, '../..')

interface IconSpec {
  outputPath: string
  /** In pixels. */
  size: number
  /** The logo's width as a fraction of `size`. */
  logoScale: number
  css?: string
}

/** Android guarantees only the central circle, 61% of an adaptive icon's width, to be visible. */
const ADAPTIVE_LOGO_SCALE = 0.5

const ICON_SPECS: IconSpec[] = [
  {
    outputPath: 'assets/icon.png',
    size: 1024,
    logoScale: 0.76,
    css: `background: linear-gradient(${colors.raised}, ${colors.page})`
  },
  { outputPath: 'assets/adaptive-icon.png', size: 1024, logoScale: ADAPTIVE_LOGO_SCALE },
  {
    outputPath: 'assets/monochrome-icon.png',
    size: 1024,
    logoScale: ADAPTIVE_LOGO_SCALE,
    css: 'filter: brightness(0) invert(1)'
  },
  { outputPath: 'assets/splash-icon.png', size: 1024, logoScale: 0.86 },
  {
    outputPath: 'dev/public/favicon.png',
    size: 96,
    logoScale: 0.8,
    css: `background: ${colors.card}; border-radius: 22%`
  }
]

async function renderIcons(): Promise<void> {
  const logo = readFileSync(path.join(ROOT_DIRECTORY, 'assets/logo.svg'), 'utf8')
  const browser = await chromium.launch(getLaunchOptions())
  const page = await browser.newPage()

  for (const { outputPath, size, logoScale, css = '' } of ICON_SPECS) {
    await page.setViewportSize({ width: size, height: size })
    await page.setContent(`
      <style>
        main { position: fixed; inset: 0; display: grid; place-items: center; ${css} }
        svg { width: ${size * logoScale}px }
      </style>
      <main>${logo}</main>`)
    await page.screenshot({ path: path.join(ROOT_DIRECTORY, outputPath), omitBackground: true })
  }
  await browser.close()
}

void renderIcons()
