/** Design tokens. `tailwind.config.js` turns them into classes; LOOK.md says where each applies. */
export const colors = {
  page: '#0b0d12',
  card: '#171b23',
  raised: '#232936',
  line: '#303847',
  outline: '#6b778c',
  primary: '#f3f5fa',
  secondary: '#acb6c9',
  accent: '#38bdf8',
  danger: '#ff8d9a',
  success: '#7dddb0',
  warning: '#f59e0b',
  ink: '#071b28',
  black: '#000000',
  white: '#ffffff'
} as const

/** Corner radii in points. */
export const radii = {
  chip: 6,
  thumbnail: 10,
  input: 12,
  control: 14,
  panel: 18,
  sheet: 24
} as const

/** One family per weight: Android ignores `fontWeight` for a font that is loaded at run time. */
export const fontFamilies = {
  normal: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold'
} as const

export type ColorName = keyof typeof colors
