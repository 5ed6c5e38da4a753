import { screen } from '@testing-library/react-native'
import { execFileSync } from 'node:child_process'
import { Dimensions, Platform, StyleSheet } from 'react-native'
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test'

/** The smallest supported phone without its status bar, at the largest text size. */
const WINDOW = { width: 320, height: 548, scale: 2, fontScale: 3 }
const WINDOW_STYLE = { width: WINDOW.width, height: WINDOW.height }
/** In points. Yoga rounds each edge separately. */
const ROUNDING_TOLERANCE = 2
/** In points. A shorter scroll view shows less than one menu row. */
const MIN_VIEWPORT_HEIGHT = 60

/** The styles of the real components, which their Jest mocks omit. */
const DEFAULT_STYLES = {
  KeyboardProvider: { flex: 1 },
  Modal: { position: 'absolute', ...WINDOW_STYLE },
  RCTScrollView: { flexGrow: 1, flexShrink: 1, overflow: 'scroll' }
}

/** Gives each test of the calling file `WINDOW`, and NativeWind's conversion of classes to styles. */
export function setUpNativeLayout() {
  const css = execFileSync('npx', ['tailwindcss', '--input', 'global.css'], {
    env: { ...process.env, NATIVEWIND_OS: Platform.OS },
    encoding: 'utf8',
    stdio: 'pipe'
  })
  beforeEach(() => {
    Dimensions.set({ window: WINDOW })
    setupAllComponents()
    registerCSS(css, { inlineRem: 16 })
  })
}

function getTextContent(element): string {
  return typeof element === 'string'
    ? element
    : (element.children ?? []).map(getTextContent).join('')
}

function getScaledFont({
  allowFontScaling = true,
  maxFontSizeMultiplier = Infinity,
  numberOfLines,
  style
}) {
  const { fontSize = 14, lineHeight = fontSize } = StyleSheet.flatten([style])
  const scale = allowFontScaling ? Math.min(WINDOW.fontScale, maxFontSizeMultiplier) : 1
  return { fontSize: fontSize * scale, lineHeight: lineHeight * scale, maxLineCount: numberOfLines }
}

function createViewTree(element, contentContainerStyle?) {
  const { type, props } = element
  const isText = type === 'Text' || type === 'TextInput'
  const children = isText ? [] : (element.children ?? [])
  return {
    text: getTextContent(element),
    font: isText ? getScaledFont(props) : null,
    style: StyleSheet.flatten([DEFAULT_STYLES[type], contentContainerStyle, props.style]),
    children: children.map((child) => createViewTree(child, props.contentContainerStyle))
  }
}

function isOverflowing({ frame, style }, parent) {
  if (style.position === 'absolute' || parent.style.overflow === 'hidden') return false
  const isTooWide = frame.left + frame.width > parent.frame.width + ROUNDING_TOLERANCE
  const isTooTall = frame.top + frame.height > parent.frame.height + ROUNDING_TOLERANCE
  const canScroll = parent.style.overflow === 'scroll' && parent.frame.height >= MIN_VIEWPORT_HEIGHT
  return isTooWide || (isTooTall && !canScroll)
}

/** A view that gets its width from `onLayout`, such as a FlashList row, has a width of 0 in Jest. */
function hasMeasurableText({ text, style }) {
  return /\w/.test(text) && style.width !== 0
}

function listOverflows(parent): string[] {
  const formatSize = ({ frame }) => `${frame.width} × ${frame.height}`
  return parent.children
    .filter(hasMeasurableText)
    .flatMap((view) =>
      isOverflowing(view, parent)
        ? [`${formatSize(view)} in ${formatSize(parent)}: ${view.text}`]
        : listOverflows(view)
    )
}

/**
 * Lays out the rendered views with Yoga, the phones' layout engine, and estimated text sizes.
 * Describes each view with text that neither fits in its parent nor can be scrolled into view.
 */
export function findOverflowingViews() {
  const rootElement = {
    type: 'View',
    props: { style: WINDOW_STYLE },
    children: [screen.toJSON()].flat()
  }
  const output = execFileSync(process.execPath, [require.resolve('./calculateLayout.mjs')], {
    input: JSON.stringify(createViewTree(rootElement)),
    encoding: 'utf8'
  })
  return listOverflows(JSON.parse(output))
}
