export { ProcessingScreen as default } from '../src/components/processing/ProcessingScreen'
