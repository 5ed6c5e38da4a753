export { ResultScreen as default } from '../src/components/result/ResultScreen'
