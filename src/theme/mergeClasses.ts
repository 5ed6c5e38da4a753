import { clsx, type ClassValue } from 'clsx'
import { extendTailwindMerge } from 'tailwind-merge'
import { radii } from './tokens'

const mergeTailwindClasses = extendTailwindMerge({
  extend: { theme: { borderRadius: Object.keys(radii) } }
})

/** Joins class names. Of two classes that set the same property, the later one wins. */
export function mergeClasses(...classes: ClassValue[]): string {
  return mergeTailwindClasses(clsx(classes))
}
