export { PreviewScreen as default } from '../src/components/preview/PreviewScreen'
