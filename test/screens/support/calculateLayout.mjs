// Reads a view tree as JSON from standard input, lays it out with Yoga and prints every view with
// its frame. It is a separate process because Jest cannot load yoga-layout, which is an ES module
// with top-level await.
import { json } from 'node:stream/consumers'
import Yoga, {
  Align,
  Edge,
  Errata,
  FlexDirection,
  Gutter,
  Justify,
  MeasureMode,
  Overflow,
  PositionType,
  Wrap
} from 'yoga-layout'

/** The average width of a character, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.55

const ENUMS_BY_PROPERTY = {
  alignItems: Align,
  alignSelf: Align,
  flexDirection: FlexDirection,
  flexWrap: Wrap,
  justifyContent: Justify,
  overflow: Overflow
}

function convertToPascalCase(text) {
  return text.replace(/(?:^|-)(\w)/g, (_match, letter) => letter.toUpperCase())
}

/** Ignores a `property` that does not affect layout. */
function setStyleProperty(node, property, value) {
  const name = convertToPascalCase(property)
  const edge = Edge[name.match(/Top|Bottom|Left|Right|Horizontal|Vertical/)?.[0] ?? 'All']

  if (property in ENUMS_BY_PROPERTY) node[`set${name}`](ENUMS_BY_PROPERTY[property][convertToPascalCase(value)])
  else if (/^(Flex(Grow|Shrink|Basis)?|(Min|Max)?(Width|Height))$/.test(name)) node[`set${name}`](value)
  else if (/^(inset|top|bottom|left|right)$/.test(property)) node.setPosition(edge, value)
  else if (/^border\w*Width$/.test(property)) node.setBorder(edge, value)
  else if (property.startsWith('padding')) node.setPadding(edge, value)
  else if (property.startsWith('margin')) node.setMargin(edge, value)
  else if (property === 'position') node.setPositionType(PositionType[convertToPascalCase(value)])
  else if (property === 'rowGap') node.setGap(Gutter.Row, value)
  else if (property === 'columnGap') node.setGap(Gutter.Column, value)
}

function estimateTextSize({ text, font: { fontSize, lineHeight, maxLineCount } }, maxWidth) {
  const textWidth = Math.ceil(Math.max(1, text.length) * fontSize * CHARACTER_WIDTH_RATIO)
  const width = Math.max(1, Math.min(textWidth, maxWidth))
  return { width, height: Math.min(Math.ceil(textWidth / width), maxLineCount ?? Infinity) * lineHeight }
}

function createNode(view, config) {
  const node = Yoga.Node.create(config)
  for (const [property, value] of Object.entries(view.style)) setStyleProperty(node, property, value)
  view.children.forEach((child, index) => node.insertChild(createNode(child, config), index))
  if (view.font) {
    node.setMeasureFunc((width, mode) => estimateTextSize(view, mode === MeasureMode.Undefined ? Infinity : width))
  }
  return node
}

function addFrames(view, node) {
  const children = view.children.map((child, index) => addFrames(child, node.getChild(index)))
  return { ...view, frame: node.getComputedLayout(), children }
}

const rootView = await json(process.stdin)
const config = Yoga.Config.create()
// React Native enables all of Yoga's deviations from CSS.
config.setErrata(Errata.All)
const rootNode = createNode(rootView, config)
rootNode.calculateLayout()
console.log(JSON.stringify(addFrames(rootView, rootNode)))
